import AsyncStorage from "@react-native-async-storage/async-storage";
import { useQuery } from "@tanstack/react-query";
import { queryClient } from "../config/queryClient";

// JSON values kept on the phone. A key that starts with ACCOUNT_STORAGE_PREFIX
// is removed at sign-out.

const getQueryKey = (storageKey) => ["storedValue", storageKey];

export const readStoredValue = async (storageKey) =>
	JSON.parse(await AsyncStorage.getItem(storageKey));

export const writeStoredValue = (storageKey, value) => {
	queryClient.setQueryData(getQueryKey(storageKey), value);
	return AsyncStorage.setItem(storageKey, JSON.stringify(value));
};

/** Returns undefined while the value is being read, and null when none is stored. */
export const useStoredValue = (storageKey) =>
	useQuery({
		queryKey: getQueryKey(storageKey),
		queryFn: () => readStoredValue(storageKey),
		staleTime: Infinity,
		networkMode: "always",
	}).data;
