import { useMutation, useQueryClient } from "@tanstack/react-query";
import { identity } from "es-toolkit";
import { httpsCallable } from "firebase/functions";
import { useServices } from "../context/ServicesContext.js";

export const callFunction = async (functions, name, payload) =>
	(await httpsCallable(functions, name)(payload)).data;

/**
 * A mutation that runs `sendRequest(functions, variables)`. It stays pending
 * until the page's queries show the result.
 */
export const useServerWrite = (sendRequest) => {
	const { functions } = useServices();
	const queryClient = useQueryClient();
	const refetchPage = () =>
		queryClient.invalidateQueries({
			predicate: ({ meta }) => !meta?.isSessionData,
		});

	return useMutation({
		mutationFn: (variables) => sendRequest(functions, variables),
		onSuccess: refetchPage,
		// A refusal often means that the page is out of date. Its message does not wait.
		onError: () => {
			refetchPage();
		},
	});
};

export const useCallable = (name, toPayload = identity) =>
	useServerWrite((functions, variables) =>
		callFunction(functions, name, toPayload(variables)),
	);
