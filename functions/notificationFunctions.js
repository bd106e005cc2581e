import { GrpcStatus } from "firebase-admin/firestore";
import { requireGuest } from "./access.js";
import { defineCallable, defineCreateTrigger } from "./defineFunction.js";
import { NotificationType } from "./domain/enums.js";
import { toRecords } from "./domain/records.js";
import { getCallerRef } from "./repositories/users.js";

export const markNotificationsRead = defineCallable({
	authorize: requireGuest,
	handler: async (context) => {
		await getCallerRef(context).update({ notificationsReadAt: context.now });
	},
});

const ignoreAlreadyExists = (error) => {
	if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
};

// The ids derive from the source document, so a repeated trigger adds nothing.
const notifyOwners = async (
	{ firestore, snapshot, now },
	{ barId, type, params },
) => {
	const owners = toRecords(
		await firestore.collection("users").where("barId", "==", barId).get(),
	);
	await Promise.all(
		owners.map((owner) =>
			firestore
				.doc(`notifications/${snapshot.id}_${owner.id}`)
				.create({ userId: owner.id, type, params, createdAt: now })
				.catch(ignoreAlreadyExists),
		),
	);
};

export const fanOutBarNotification = defineCreateTrigger({
	collectionName: "barNotifications",
	handler: async (context) => {
		await notifyOwners(context, context.snapshot.data());
		await context.snapshot.ref.delete();
	},
});

export const notifyServiceCall = defineCreateTrigger({
	collectionName: "serviceCalls",
	handler: (context) => {
		const { barId, seatLabel, kind } = context.snapshot.data();
		return notifyOwners(context, {
			barId,
			type: NotificationType.SERVICE_CALLED,
			params: { seatLabel, kind },
		});
	},
});
