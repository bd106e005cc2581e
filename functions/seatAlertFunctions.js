import { sum } from "es-toolkit";
import { object } from "yup";
import { requireGuest } from "./access.js";
import { defineCallable, defineWriteTrigger } from "./defineFunction.js";
import { BarStatus } from "./domain/enums.js";
import { assertBelowLimit, DomainError, ErrorCode } from "./domain/errors.js";
import { MAX_SEAT_ALERT_COUNT } from "./domain/limits.js";
import { toRecords } from "./domain/records.js";
import {
	assertBookableSlot,
	slotRequestSchema,
} from "./domain/reservationRequest.js";
import { idSchema } from "./domain/schemas.js";
import { requireRecord } from "./repositories/records.js";
import {
	queryFutureSeatAlerts,
	readFreeSeatCount,
	sendDueSeatAlerts,
} from "./repositories/seatAlerts.js";

export const createSeatAlert = defineCallable({
	authorize: requireGuest,
	schema: slotRequestSchema,
	handler: async (context) => {
		const { firestore, user, payload, now } = context;
		const { barId, startAtMs, partySize } = payload;
		const startAt = new Date(startAtMs);
		const bar = requireRecord(await firestore.doc(`bars/${barId}`).get(), {
			status: BarStatus.PUBLISHED,
		});
		assertBookableSlot(bar, startAt, now);

		await firestore.runTransaction(async (transaction) => {
			const freeSeatCount = await readFreeSeatCount(
				context,
				transaction,
				bar,
				startAt,
			);
			if (partySize <= freeSeatCount) {
				throw new DomainError(
					ErrorCode.SLOT_NOT_FULL,
					`partySize=${partySize} fits freeSeatCount=${freeSeatCount}`,
				);
			}
			const alerts = toRecords(
				await transaction.get(
					queryFutureSeatAlerts(context).where("userId", "==", user.id),
				),
			);
			const sameAlert = alerts.find(
				(alert) =>
					alert.barId === barId && alert.startAt.getTime() === startAtMs,
			);
			if (sameAlert) {
				transaction.update(firestore.doc(`seatAlerts/${sameAlert.id}`), {
					partySize,
				});
				return;
			}

			assertBelowLimit(
				ErrorCode.SEAT_ALERT_LIMIT_REACHED,
				alerts.length,
				MAX_SEAT_ALERT_COUNT,
			);
			transaction.create(firestore.collection("seatAlerts").doc(), {
				userId: user.id,
				barId,
				barName: bar.name,
				barPhotoId: bar.photos[0] ?? null,
				startAt,
				partySize,
				createdAt: now,
			});
		});
	},
});

export const deleteSeatAlert = defineCallable({
	authorize: requireGuest,
	schema: object({ seatAlertId: idSchema }),
	handler: async ({ firestore, user, payload }) => {
		const alertRef = firestore.doc(`seatAlerts/${payload.seatAlertId}`);
		requireRecord(await alertRef.get(), { userId: user.id });
		await alertRef.delete();
	},
});

const sumTakenSeats = (seatDaySnapshot) => {
	const { heldSeats = {}, blockedSeats = {} } = seatDaySnapshot.data() ?? {};
	return sum([...Object.values(heldSeats), ...Object.values(blockedSeats)]);
};

export const notifyFreedSeats = defineWriteTrigger({
	collectionName: "seatAvailability",
	handler: async (context) => {
		const { before, after } = context.change;
		if (after.exists && sumTakenSeats(after) < sumTakenSeats(before)) {
			await sendDueSeatAlerts(context, after.get("barId"));
		}
	},
});
