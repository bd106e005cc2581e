import { sortBy } from "es-toolkit";
import { useServices } from "../context/ServicesContext";
import { useUserRecords } from "./userRecords";
import { callFunction, useCallable, useIdempotentMutation } from "./writes";

const sortByCreation = (cards) => sortBy(cards, ["createdAt"]);

export const usePaymentMethods = () =>
	useUserRecords(
		"paymentMethods",
		{},
		{ select: sortByCreation, isPersisted: true },
	);

/** Takes the form's `{ number, expiry, cvc }`. */
export const useRegisterCard = (options) => {
	const { functions } = useServices();
	return useIdempotentMutation(
		(cardForm, paymentMethodId) =>
			callFunction(functions, "registerCard", { ...cardForm, paymentMethodId }),
		{ meta: { handlesOwnErrors: true }, ...options },
	);
};

export const useSetDefaultCard = () => useCallable("setDefaultCard");

export const useRemoveCard = () => useCallable("removeCard");
