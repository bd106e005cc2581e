import { getReconciliationTime } from "../domain/orders.js";
import { toRecord } from "../domain/records.js";
import { sweepQuery } from "./sweep.js";

// A registration is stored before the gateway is called, and deleted when its
// card is saved. One that remains may have left a card at the gateway.

export const getRegistrationRef = (firestore, paymentMethodId) =>
	firestore.doc(`cardRegistrations/${paymentMethodId}`);

export const startRegistration = (
	{ firestore, user, now },
	transaction,
	paymentMethodId,
) =>
	transaction.set(getRegistrationRef(firestore, paymentMethodId), {
		userId: user.id,
		reconcileAt: getReconciliationTime(now),
	});

/** Marks an unsaved card for removal at the gateway. `gatewayToken` is null if it never arrived. */
export const discardRegistration = (
	{ firestore },
	writer,
	{ id, userId, gatewayToken = null },
) => {
	writer.delete(getRegistrationRef(firestore, id));
	writer.set(firestore.doc(`gatewayTokens/${id}`), {
		userId,
		gatewayToken,
		isRemoved: true,
	});
};

export const discardAbandonedRegistrations = (context) => {
	const { firestore, now } = context;
	return sweepQuery(
		firestore
			.collection("cardRegistrations")
			.where("reconcileAt", "<=", now)
			.orderBy("reconcileAt"),
		({ id }) =>
			firestore.runTransaction(async (transaction) => {
				// The guest may have retried since the query.
				const registration = toRecord(
					await transaction.get(getRegistrationRef(firestore, id)),
				);
				if (registration && registration.reconcileAt <= now)
					discardRegistration(context, transaction, registration);
			}),
	);
};
