import { toRecord, toRecords } from "@hanjari/functions/domain/records";
import { useQuery } from "@tanstack/react-query";
import { isEqual, withTimeout } from "es-toolkit";
import {
	doc,
	getCountFromServer,
	getDocFromServer,
	getDocsFromServer,
	limit,
	query,
	startAfter,
} from "firebase/firestore";
import { useState } from "react";
import { useServices } from "../context/ServicesContext.js";

// Every read goes to the server: without one, Firestore's cache would answer
// with an empty result. `getSource(firestore)` returns a Firestore query.

const READ_TIMEOUT_MS = 15_000;
const PAGE_SIZE = 20;

const useServerRead = ({ readData, ...options }) => {
	const { firestore } = useServices();
	return useQuery({
		queryFn: () => withTimeout(() => readData(firestore), READ_TIMEOUT_MS),
		...options,
	});
};

/** The data is null for a missing document. */
export const useRecord = (collectionName, id) =>
	useServerRead({
		queryKey: [collectionName, id],
		readData: async (firestore) =>
			toRecord(await getDocFromServer(doc(firestore, collectionName, id))),
	});

/** For a list whose length is bounded; any other uses usePagedRecords. */
export const useRecords = ({ getSource, ...options }) =>
	useServerRead({
		readData: async (firestore) =>
			toRecords(await getDocsFromServer(getSource(firestore))),
		...options,
	});

export const useRecordCount = ({ queryKey, getSource }) =>
	useServerRead({
		queryKey: [...queryKey, "count"],
		readData: async (firestore) =>
			(await getCountFromServer(getSource(firestore))).data().count,
	});

// One more document than a page tells whether another page follows.
const readPage = async (source, cursor) => {
	const pageSource = cursor ? query(source, startAfter(cursor)) : source;
	const { docs } = await getDocsFromServer(
		query(pageSource, limit(PAGE_SIZE + 1)),
	);
	return {
		records: docs.slice(0, PAGE_SIZE).map(toRecord),
		nextCursor: docs.length > PAGE_SIZE ? docs[PAGE_SIZE - 1] : null,
	};
};

/** Reads one page at a time, and starts at the first page when `queryKey` changes. */
export const usePagedRecords = ({ queryKey, getSource }) => {
	const [cursors, setCursors] = useState([]);
	const [cursorQueryKey, setCursorQueryKey] = useState(queryKey);
	if (!isEqual(queryKey, cursorQueryKey)) {
		setCursorQueryKey(queryKey);
		setCursors([]);
	}

	const cursor = cursors.at(-1);
	const showPreviousPage = () => setCursors(cursors.slice(0, -1));
	const { data, error, isPlaceholderData, refetch } = useServerRead({
		queryKey: [...queryKey, { afterId: cursor?.id }],
		readData: (firestore) => readPage(getSource(firestore), cursor),
		// Rows stay while the next ones load; an empty state would read as the result.
		placeholderData: (page) => (page?.records.length > 0 ? page : undefined),
	});
	// The last row of a later page was answered or removed.
	if (data?.records.length === 0 && cursor) showPreviousPage();

	return {
		data: data?.records,
		error,
		isPlaceholderData,
		refetch,
		pageNumber: cursors.length + 1,
		hasNextPage: Boolean(data?.nextCursor),
		showNextPage: () => setCursors([...cursors, data.nextCursor]),
		showPreviousPage,
	};
};
