import { createHash } from "node:crypto";
import { logger } from "firebase-functions/logger";
import { object, string } from "yup";
import { requireGuest } from "./access.js";
import { defineCallable, defineCreateTrigger } from "./defineFunction.js";
import { NotificationType, ServiceCallKind } from "./domain/enums.js";
import { getNotificationText } from "./domain/notificationText.js";
import { toRecord, toRecords } from "./domain/records.js";
import { getSnapshots } from "./repositories/records.js";

const tokenSchema = object({ token: string().required().max(4096) });

// One document per token, so a token belongs to one account at a time.
const getPushTokenRef = (firestore, token) =>
	firestore.doc(
		`pushTokens/${createHash("sha256").update(token).digest("hex")}`,
	);

export const registerPushToken = defineCallable({
	authorize: requireGuest,
	schema: tokenSchema.shape({
		platform: string().required().oneOf(["android", "ios"]),
	}),
	handler: async ({ firestore, user, payload, now }) => {
		await getPushTokenRef(firestore, payload.token).set({
			...payload,
			userId: user.id,
			updatedAt: now,
		});
	},
});

export const unregisterPushToken = defineCallable({
	authorize: requireGuest,
	schema: tokenSchema,
	handler: ({ firestore, user, payload }) =>
		firestore.runTransaction(async (transaction) => {
			const snapshot = await transaction.get(
				getPushTokenRef(firestore, payload.token),
			);
			if (snapshot.get("userId") === user.id) transaction.delete(snapshot.ref);
		}),
});

export const markNotificationsRead = defineCallable({
	authorize: requireGuest,
	handler: async ({ firestore, user, now }) => {
		await firestore
			.doc(`users/${user.id}`)
			.update({ notificationsReadAt: now });
	},
});

// The ids derive from the source document, so a repeated trigger adds nothing.
const notifyOwners = async (
	{ firestore, snapshot, now },
	{ barId, type, params },
) => {
	const owners = toRecords(
		await firestore.collection("users").where("barId", "==", barId).get(),
	);
	const batch = firestore.batch();
	for (const owner of owners) {
		batch.set(
			firestore.doc(`notifications/${snapshot.id}_${owner.id}`),
			{ userId: owner.id, type, params, createdAt: now },
			{ merge: true },
		);
	}
	await batch.commit();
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

// The app also lists every notification, so an undelivered push loses nothing.
const sendToDevice = async (
	{ firestore, pushSender },
	{ id, platform, token },
	message,
) => {
	try {
		const { isTokenInvalid } = await pushSender.sendPushMessage({
			platform,
			token,
			...message,
		});
		if (isTokenInvalid) await getPushTokenRef(firestore, token).delete();
	} catch (error) {
		logger.error(
			`Push failed for pushTokenId=${id}, platform=${platform}`,
			error,
		);
	}
};

export const pushNotification = defineCreateTrigger({
	collectionName: "notifications",
	handler: async (context) => {
		const { firestore, snapshot, now } = context;
		const { userId, type, params } = snapshot.data();
		const [notification, user] = (
			await getSnapshots(firestore, firestore, [
				snapshot.ref.path,
				`users/${userId}`,
			])
		).map(toRecord);
		if (!notification || notification.sentAt) return;

		const devices = toRecords(
			await firestore
				.collection("pushTokens")
				.where("userId", "==", userId)
				.get(),
		);
		const message = {
			...getNotificationText(notification, user.language),
			payload: { type, params },
			isSilent: params.kind === ServiceCallKind.HELP,
		};
		await Promise.all(
			devices.map((device) => sendToDevice(context, device, message)),
		);
		await snapshot.ref.update({ sentAt: now });
	},
});
