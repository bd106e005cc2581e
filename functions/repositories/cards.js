import { sweepQuery } from "./sweep.js";

// A card is two documents with one id: `paymentMethods`, which its owner reads,
// and `gatewayTokens`, which nobody does.

export const queryPaymentMethods = (firestore, userId) =>
	firestore.collection("paymentMethods").where("userId", "==", userId);

/** The token stays, marked as removed, until the gateway confirms its removal. */
export const deletePaymentMethod = (
	{ firestore },
	transaction,
	paymentMethodId,
) => {
	transaction.delete(firestore.doc(`paymentMethods/${paymentMethodId}`));
	transaction.update(firestore.doc(`gatewayTokens/${paymentMethodId}`), {
		isRemoved: true,
	});
};

/** Removes marked tokens at the gateway: those of `userId`, or everyone's without it. */
export const purgeRemovedTokens = ({ firestore, paymentGateway }, userId) => {
	const removedTokens = firestore
		.collection("gatewayTokens")
		.where("isRemoved", "==", true);
	return sweepQuery(
		userId ? removedTokens.where("userId", "==", userId) : removedTokens,
		async ({ id, gatewayToken }) => {
			await paymentGateway.removeCard({ gatewayToken });
			await firestore.doc(`gatewayTokens/${id}`).delete();
		},
	);
};
