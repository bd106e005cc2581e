import { onlineManager, useMutation } from "@tanstack/react-query";
import { isEqual, withTimeout } from "es-toolkit";
import { randomUUID } from "expo-crypto";
import { doc, runTransaction, serverTimestamp } from "firebase/firestore";
import { httpsCallable } from "firebase/functions";
import { useRef } from "react";
import { useServices } from "../context/ServicesContext";
import { createOfflineError } from "../utils/errors";

// A failed mutation shows its message in a toast, unless its options carry
// `meta: { handlesOwnErrors: true }`.

const TRANSACTION_TIMEOUT_MS = 15_000;

export const assertOnline = () => {
	if (!onlineManager.isOnline()) throw createOfflineError();
};

export const callFunction = async (functions, name, payload) => {
	assertOnline();
	const { data } = await httpsCallable(functions, name)(payload);
	return data;
};

export const useCallable = (name, options) => {
	const { functions } = useServices();
	return useMutation({
		mutationFn: (payload) => callFunction(functions, name, payload),
		...options,
	});
};

/** A transaction fails when the server is unreachable; setDoc would queue and land later. */
export const runClientTransaction = async (firestore, writeDocuments) => {
	assertOnline();
	return withTimeout(
		() => runTransaction(firestore, writeDocuments, { maxAttempts: 1 }),
		TRANSACTION_TIMEOUT_MS,
	);
};

/**
 * Creates the document at `path` unless it exists, and resolves to whether it was
 * created. The rules deny an update, so only a denied write needs a read.
 */
export const createDocumentOnce = async (firestore, path, fields) => {
	const documentRef = doc(firestore, path);
	try {
		await runClientTransaction(firestore, async (transaction) => {
			transaction.set(documentRef, { ...fields, createdAt: serverTimestamp() });
		});
		return true;
	} catch (error) {
		if (error.code !== "permission-denied") throw error;
		// Unlike getDoc, a transaction works while the listeners are disconnected.
		const snapshot = await runClientTransaction(firestore, (transaction) =>
			transaction.get(documentRef),
		);
		if (!snapshot.exists()) throw error;
		return false;
	}
};

/**
 * A mutation whose `sendRequest(variables, requestId)` gets the same id when the
 * same variables are retried after a failure, so that a write with an unknown
 * result is never doubled.
 */
export const useIdempotentMutation = (sendRequest, options) => {
	const unconfirmedRequest = useRef(null);

	const mutationFn = async (variables) => {
		if (
			!unconfirmedRequest.current ||
			!isEqual(unconfirmedRequest.current.variables, variables)
		) {
			unconfirmedRequest.current = { variables, requestId: randomUUID() };
		}
		const result = await sendRequest(
			variables,
			unconfirmedRequest.current.requestId,
		);
		unconfirmedRequest.current = null;
		return result;
	};
	return useMutation({ mutationFn, ...options });
};
