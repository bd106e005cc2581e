import AsyncStorage from "@react-native-async-storage/async-storage";
import { MutationCache, QueryClient } from "@tanstack/react-query";
import { experimental_createQueryPersister as createQueryPersister } from "@tanstack/react-query-persist-client";
import superjson from "superjson";
import { showErrorToast } from "../utils/toast";

/** Sign-out removes every AsyncStorage key with this prefix. */
export const ACCOUNT_STORAGE_PREFIX = "account.";

const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60 * 1000;

export const queryClient = new QueryClient({
	defaultOptions: {
		// A restored list must still be there whenever an offline guest opens it.
		queries: { gcTime: Infinity, retry: false },
		// The default mode would queue an offline write and send it later.
		mutations: { networkMode: "always", gcTime: 0 },
	},
	mutationCache: new MutationCache({
		onError: (error, _variables, _context, mutation) => {
			if (!mutation.meta?.handlesOwnErrors) showErrorToast(error);
		},
	}),
});

// multiGet would lose every row to one that cannot be read. The persister removes a null row.
const readStoredEntries = async () =>
	Promise.all(
		(await AsyncStorage.getAllKeys()).map(async (key) => [
			key,
			await AsyncStorage.getItem(key).catch(() => null),
		]),
	);

/** Stores each query under its own key, since Android limits a row to about 2 MB. */
const queryPersister = createQueryPersister({
	prefix: `${ACCOUNT_STORAGE_PREFIX}query`,
	maxAge: MAX_CACHE_AGE_MS,
	serialize: superjson.stringify,
	deserialize: superjson.parse,
	storage: {
		getItem: AsyncStorage.getItem,
		setItem: AsyncStorage.setItem,
		removeItem: AsyncStorage.removeItem,
		entries: readStoredEntries,
	},
});

// The app works without its offline cache, so a storage failure is only logged.
const logStorageError = (error) =>
	console.warn("The offline cache failed:", error);

export const restoreOfflineCache = () =>
	queryPersister.restoreQueries(queryClient).catch(logStorageError);

const persistedDataByQuery = new WeakMap();

queryClient.getQueryCache().subscribe(({ query, action }) => {
	if (action?.type !== "success" || !query.meta?.isPersisted) return;
	// Each reconnection confirms every shard, and would rewrite the whole catalog.
	if (persistedDataByQuery.get(query) === query.state.data) return;

	persistedDataByQuery.set(query, query.state.data);
	queryPersister.persistQuery(query).catch(logStorageError);
});
