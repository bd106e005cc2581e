import { number, object } from "yup";
import { requireOwner } from "./access.js";
import { defineCallable } from "./defineFunction.js";
import { MAX_SEAT_COUNT } from "./domain/limits.js";
import { epochMsSchema, idSchema } from "./domain/schemas.js";
import { addMinutes, DAY_MINUTES } from "./domain/seoulTime.js";
import { floorToSlot, listSlotsBetween } from "./domain/slots.js";
import { requireRecord } from "./repositories/records.js";
import { incrementSeats } from "./repositories/seatDays.js";

const incrementBlockedSeats = (
	context,
	transaction,
	{ barId, startAt, endAt },
	delta,
) =>
	incrementSeats(context, transaction, {
		barId,
		fieldName: "blockedSeats",
		slots: listSlotsBetween(floorToSlot(startAt), endAt),
		delta,
	});

/** Walk-ins already sit at the counter, so a block is never refused for lack of free seats. */
export const blockSeats = defineCallable({
	authorize: requireOwner,
	schema: object({
		seatBlockId: idSchema,
		startAtMs: epochMsSchema,
		durationMinutes: number().required().integer().min(1).max(DAY_MINUTES),
		seatCount: number().required().integer().min(1).max(MAX_SEAT_COUNT),
	}),
	handler: (context) =>
		context.firestore.runTransaction(async (transaction) => {
			const { firestore, user, payload, now } = context;
			const snapshot = await transaction.get(
				firestore.doc(`seatBlocks/${payload.seatBlockId}`),
			);
			if (snapshot.exists) {
				requireRecord(snapshot, { barId: user.barId });
				return;
			}

			const startAt = new Date(payload.startAtMs);
			const seatBlock = {
				barId: user.barId,
				startAt,
				endAt: addMinutes(startAt, payload.durationMinutes),
				seatCount: payload.seatCount,
				createdAt: now,
			};
			transaction.create(snapshot.ref, seatBlock);
			incrementBlockedSeats(
				context,
				transaction,
				seatBlock,
				seatBlock.seatCount,
			);
		}),
});

export const unblockSeats = defineCallable({
	authorize: requireOwner,
	schema: object({ seatBlockId: idSchema }),
	handler: (context) =>
		context.firestore.runTransaction(async (transaction) => {
			const { firestore, user, payload } = context;
			const seatBlockRef = firestore.doc(`seatBlocks/${payload.seatBlockId}`);
			const seatBlock = requireRecord(await transaction.get(seatBlockRef), {
				barId: user.barId,
			});
			transaction.delete(seatBlockRef);
			incrementBlockedSeats(
				context,
				transaction,
				seatBlock,
				-seatBlock.seatCount,
			);
		}),
});
