import { mapValues } from "es-toolkit";

/** Returns one query-like result whose `data` has the keys of `queriesByName`, once all have loaded. */
export const combineQueries = (queriesByName) => {
	const unloadedQueries = Object.values(queriesByName).filter(
		({ data }) => data === undefined,
	);
	return {
		data:
			unloadedQueries.length === 0
				? mapValues(queriesByName, ({ data }) => data)
				: undefined,
		error: unloadedQueries.find(({ error }) => error)?.error,
		refetch: () => Promise.all(unloadedQueries.map(({ refetch }) => refetch())),
	};
};
