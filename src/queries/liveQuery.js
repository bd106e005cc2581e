import { toRecord, toRecords } from "@hanjari/functions/domain/records";
import { hashKey, useQueries, useQuery } from "@tanstack/react-query";
import { compact } from "es-toolkit";
import { doc, limit, onSnapshot, query } from "firebase/firestore";
import { queryClient } from "../config/queryClient";
import { useServices } from "../context/ServicesContext";
import { createUnreachableError } from "../utils/errors";
import { usePageCount } from "./pageCount";

// A live query is a react-query entry that one Firestore listener keeps current
// for as long as a component observes it.

const SNAPSHOT_TIMEOUT_MS = 15_000;
const PAGE_SIZE = 20;

const unsubscribeByEntry = new WeakMap();

const closeListener = (cacheEntry) => {
	unsubscribeByEntry.get(cacheEntry)?.();
	unsubscribeByEntry.delete(cacheEntry);
};

queryClient.getQueryCache().subscribe(({ type, query: cacheEntry }) => {
	if (type === "removed" || !cacheEntry.isActive()) closeListener(cacheEntry);
});

/** Resolves with the server's first snapshot, and writes later ones to the cache. */
const openListener = (queryKey, source, signal) =>
	new Promise((resolve, reject) => {
		const cacheEntry = queryClient.getQueryCache().get(hashKey(queryKey));
		// The listener outlives this timeout, so a late snapshot clears the error.
		const timer = setTimeout(
			() => reject(createUnreachableError(`queryKey=${queryKey}`)),
			SNAPSHOT_TIMEOUT_MS,
		);
		signal.addEventListener("abort", () => clearTimeout(timer));

		const handleSnapshot = (snapshot) => {
			// Without a server, Firestore reports an empty result from its memory cache.
			if (snapshot.metadata.fromCache) return;
			clearTimeout(timer);
			const data =
				source.type === "document" ? toRecord(snapshot) : toRecords(snapshot);
			if (cacheEntry.state.fetchStatus === "fetching") resolve(data);
			else queryClient.setQueryData(queryKey, data);
		};

		// Firestore ends a listener that fails. A refetch reopens it, or reports the error.
		const handleError = (error) => {
			clearTimeout(timer);
			closeListener(cacheEntry);
			if (cacheEntry.state.fetchStatus === "fetching") reject(error);
			else queryClient.invalidateQueries({ queryKey, exact: true });
		};

		const unsubscribe = onSnapshot(
			source,
			{ includeMetadataChanges: true },
			handleSnapshot,
			handleError,
		);
		closeListener(cacheEntry);
		unsubscribeByEntry.set(cacheEntry, unsubscribe);
	});

/**
 * Returns react-query options. `getSource(firestore)` returns a document
 * reference, whose data is a record or null, or a query, whose data is an array
 * of records. With `isPersisted`, the data is kept for offline use.
 */
const createLiveQueryOptions = (
	firestore,
	{ queryKey, getSource, isPersisted = false, ...options },
) => ({
	queryKey,
	queryFn: ({ signal }) => openListener(queryKey, getSource(firestore), signal),
	staleTime: (cacheEntry) =>
		unsubscribeByEntry.has(cacheEntry) ? Infinity : 0,
	meta: { isPersisted },
	...options,
});

export const useLiveQuery = (options) =>
	useQuery(createLiveQueryOptions(useServices().firestore, options));

/**
 * Resolves once the data of every open listener under `queryKey` meets
 * `predicate`, or after a timeout. A write can commit before its listener reports
 * it, so a mutation that returns this from `onSuccess` stays pending until then.
 */
export const waitForLiveData = (queryKey, predicate) =>
	new Promise((resolve) => {
		const stopWaiting = () => {
			clearTimeout(timer);
			unsubscribe();
			resolve();
		};
		const checkData = () => {
			const entries = queryClient.getQueriesData({ queryKey, type: "active" });
			if (entries.every(([, data]) => data && predicate(data))) stopWaiting();
		};
		const timer = setTimeout(stopWaiting, SNAPSHOT_TIMEOUT_MS);
		const unsubscribe = queryClient.getQueryCache().subscribe(checkData);
		checkData();
	});

const combineDocumentQueries = (documentQueries) => {
	const records = documentQueries.map(({ data }) => data);
	return {
		data: records.includes(undefined) ? undefined : compact(records),
		error: documentQueries.find(({ error }) => error)?.error ?? null,
	};
};

/** Refetches the observed queries whose key starts with `collectionName`. */
export const refetchCollection = (collectionName) =>
	queryClient.refetchQueries({ queryKey: [collectionName], type: "active" });

/** One live query per id. The data is the records that exist, once all have answered. */
export const useLiveDocuments = (collectionName, documentIds, options) => {
	const { firestore } = useServices();
	const { data, error } = useQueries({
		queries: documentIds.map((documentId) =>
			createLiveQueryOptions(firestore, {
				queryKey: [collectionName, documentId],
				getSource: () => doc(firestore, collectionName, documentId),
				...options,
			}),
		),
		combine: combineDocumentQueries,
	});
	return { data, error, refetch: () => refetchCollection(collectionName) };
};

/** A live query that grows by a page on each `fetchNextPage`. Only the first page is persisted. */
export const usePagedLiveQuery = ({
	queryKey,
	getSource,
	isPersisted,
	...options
}) => {
	const { pageCount, addPage } = usePageCount(hashKey(queryKey));
	const rowLimit = pageCount * PAGE_SIZE;
	const isFirstPage = pageCount === 1;
	const getPageKey = (pageRowLimit) => [
		...queryKey,
		{ rowLimit: pageRowLimit },
	];
	const { data, error, isFetching, refetch } = useLiveQuery({
		queryKey: getPageKey(rowLimit),
		getSource: (firestore) => query(getSource(firestore), limit(rowLimit)),
		isPersisted: isPersisted && isFirstPage,
		// Unlike placeholder data, these rows stay if the next page fails.
		initialData: () =>
			queryClient.getQueryData(getPageKey(rowLimit - PAGE_SIZE)),
		...options,
	});

	const hasNextPage = data?.length === rowLimit;
	const fetchNextPage = () => {
		if (hasNextPage) addPage();
	};
	return {
		data,
		error,
		refetch,
		fetchNextPage,
		isFetchingNextPage: isFetching && !isFirstPage,
	};
};
