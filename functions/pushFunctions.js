import { createHash } from "node:crypto";
import { logger } from "firebase-functions/logger";
import { object, string } from "yup";
import { requireGuest } from "./access.js";
import { defineCallable, defineCreateTrigger } from "./defineFunction.js";
import { DevicePlatform, ServiceCallKind } from "./domain/enums.js";
import { getNotificationText } from "./domain/notificationText.js";
import { toRecords } from "./domain/records.js";
import { createEnumSchema } from "./domain/schemas.js";
import { retryOnConflict } from "./repositories/optimisticLock.js";

const tokenSchema = object({ token: string().required().max(4096) });

// One document per token, so a token belongs to one account at a time.
const getPushTokenRef = (firestore, token) =>
	firestore.doc(
		`pushTokens/${createHash("sha256").update(token).digest("hex")}`,
	);

export const registerPushToken = defineCallable({
	authorize: requireGuest,
	schema: tokenSchema.shape({
		platform: createEnumSchema(DevicePlatform),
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

// The app also lists every notification, so an undelivered push loses nothing.
const sendPushToDevice = async (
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

/** Resolves to true for one caller only, however many deliveries of the trigger overlap. */
const claimNotification = ({ firestore, snapshot, now }) =>
	retryOnConflict(async () => {
		const currentSnapshot = await firestore.doc(snapshot.ref.path).get();
		if (!currentSnapshot.exists || currentSnapshot.get("sentAt")) return false;

		await currentSnapshot.ref.update(
			{ sentAt: now },
			{ lastUpdateTime: currentSnapshot.updateTime },
		);
		return true;
	});

export const pushNotification = defineCreateTrigger({
	collectionName: "notifications",
	handler: async (context) => {
		const { firestore, snapshot } = context;
		const { userId, type, params } = snapshot.data();
		const [userSnapshot, devices] = await Promise.all([
			firestore.doc(`users/${userId}`).get(),
			firestore
				.collection("pushTokens")
				.where("userId", "==", userId)
				.get()
				.then(toRecords),
		]);
		if (!(await claimNotification(context))) return;

		const message = {
			...getNotificationText({ type, params }, userSnapshot.get("language")),
			payload: { type, params },
			isSilent: params.kind === ServiceCallKind.HELP,
		};
		await Promise.all(
			devices.map((device) => sendPushToDevice(context, device, message)),
		);
	},
});
