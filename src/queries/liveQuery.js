import { toRecord, toRecords } from "@hanjari/functions/domain/records";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { limit, onSnapshot, query } from "firebase/firestore";
import { useState } from "react";
import { queryClient } from "../config/queryClient";
import { useServices } from "../context/ServicesContext";
import { createUnreachableError } from "../utils/errors";

// A live query is a react-query entry that one Firestore listener keeps current
// for as long as a component observes it.

const FIRST_SNAPSHOT_TIMEOUT_MS = 15_000;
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
		const cacheEntry = queryClient.getQueryCache().find({ queryKey });
		// The listener outlives this timeout, so a late snapshot clears the error.
		const timer = setTimeout(
			() => reject(createUnreachableError(`queryKey=${queryKey}`)),
			FIRST_SNAPSHOT_TIMEOUT_MS,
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
export const createLiveQueryOptions = (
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

/** A live query that grows by a page on each `fetchNextPage`. Only the first page is persisted. */
export const usePagedLiveQuery = ({
	queryKey,
	getSource,
	isPersisted,
	...options
}) => {
	const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
	const isFirstPage = rowLimit === PAGE_SIZE;
	const { data, error, isPaused, isPlaceholderData, refetch } = useLiveQuery({
		queryKey: [...queryKey, { rowLimit }],
		getSource: (firestore) => query(getSource(firestore), limit(rowLimit)),
		isPersisted: isPersisted && isFirstPage,
		placeholderData: isFirstPage ? undefined : keepPreviousData,
		...options,
	});

	const hasNextPage = data?.length === rowLimit;
	const fetchNextPage = () => {
		if (hasNextPage) setRowLimit(rowLimit + PAGE_SIZE);
	};
	return {
		data,
		error,
		isPaused,
		refetch,
		hasNextPage,
		fetchNextPage,
		isFetchingNextPage: isPlaceholderData && !isPaused,
	};
};
