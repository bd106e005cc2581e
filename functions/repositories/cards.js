import { toRecords } from "../domain/records.js";
import { sweepQuery } from "./sweep.js";

// A card is two documents with one id: `paymentMethods`, which its owner reads,
// and `gatewayTokens`, which nobody does.

export const readPaymentMethods = async ({ firestore, user }, transaction) =>
	toRecords(
		await transaction.get(
			firestore.collection("paymentMethods").where("userId", "==", user.id),
		),
	);

/** Makes `defaultId`, which may be null, the only default among `cards`. */
export const writeDefaultCard = (
	{ firestore, user },
	transaction,
	{ cards, defaultId },
) => {
	for (const { id } of cards) {
		transaction.update(firestore.doc(`paymentMethods/${id}`), {
			isDefault: id === defaultId,
		});
	}
	transaction.update(firestore.doc(`users/${user.id}`), {
		defaultPaymentMethodId: defaultId,
	});
};

export const createPaymentMethod = (
	context,
	transaction,
	{ id, gatewayToken, brand, last4, isDefault },
) => {
	const { firestore, user, now } = context;
	transaction.create(firestore.doc(`paymentMethods/${id}`), {
		userId: user.id,
		brand,
		last4,
		isDefault,
		createdAt: now,
	});
	transaction.create(firestore.doc(`gatewayTokens/${id}`), {
		userId: user.id,
		gatewayToken,
		isRemoved: false,
	});
	if (isDefault)
		writeDefaultCard(context, transaction, { cards: [], defaultId: id });
};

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
		async (token) => {
			await paymentGateway.removeCard({
				customerId: token.userId,
				paymentMethodId: token.id,
				gatewayToken: token.gatewayToken,
			});
			await firestore.doc(`gatewayTokens/${token.id}`).delete();
		},
	);
};
