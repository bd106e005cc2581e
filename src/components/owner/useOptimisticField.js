import { useEffect } from "react";

/**
 * Returns the value of `fieldName` that `mutation` is saving, or else the one in
 * `record`. A callable can answer before the listener fires, so the saved value
 * stays until `record` changes; otherwise a switch would jump back and forth.
 */
export const useOptimisticField = (record, fieldName, mutation) => {
	const { isPending, isSuccess, variables, reset } = mutation;
	const storedValue = record[fieldName];
	useEffect(() => reset(), [storedValue, reset]);
	return isPending || isSuccess ? variables[fieldName] : storedValue;
};
