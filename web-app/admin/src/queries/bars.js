import { IMPORT_CHUNK_SIZE } from "@hanjari/functions/domain/bars";
import { toSearchKey } from "@hanjari/functions/domain/substringIndex";
import { chunk, compact } from "es-toolkit";
import { collection, orderBy, query, where } from "firebase/firestore";
import { useState } from "react";
import { usePagedRecords, useRecord } from "./reads.js";
import { callFunction, useCallable, useServerWrite } from "./writes.js";

export const useBars = ({ searchText, status }) => {
	const searchKey = toSearchKey(searchText);
	const filters = compact([
		searchKey && where("searchKeys", "array-contains", searchKey),
		status && where("status", "==", status),
	]);
	return usePagedRecords({
		queryKey: ["bars", { searchKey, status }],
		getSource: (firestore) =>
			query(collection(firestore, "bars"), ...filters, orderBy("name")),
	});
};

export const useBar = (barId) => useRecord("bars", barId);

export const useSaveBar = () => useCallable("saveBar");

/** Returns a mutation with `processedCount`, the number of bars that the server has handled. */
export const useImportBars = () => {
	const [processedCount, setProcessedCount] = useState(0);
	const mutation = useServerWrite(async (functions, { bars, status }) => {
		const barChunks = chunk(bars, IMPORT_CHUNK_SIZE);
		let createdCount = 0;
		for (const [index, barChunk] of barChunks.entries()) {
			setProcessedCount(index * IMPORT_CHUNK_SIZE);
			const result = await callFunction(functions, "importBars", {
				bars: barChunk,
				status,
				isLastChunk: index === barChunks.length - 1,
			});
			createdCount += result.createdCount;
		}
		return { createdCount, skippedCount: bars.length - createdCount };
	});
	return { ...mutation, processedCount };
};
