import { object } from "yup";
import { requireOperator } from "./access.js";
import { defineCallable } from "./defineFunction.js";
import { ReservationStatus } from "./domain/enums.js";
import { DomainError, ErrorCode } from "./domain/errors.js";
import { idSchema } from "./domain/schemas.js";
import { NO_SUSPENSION, removeNoShow } from "./domain/suspension.js";
import { incrementDailyNoShows } from "./repositories/dailySales.js";
import { requireRecord } from "./repositories/records.js";

export const liftSuspension = defineCallable({
	authorize: requireOperator,
	schema: object({ userId: idSchema }),
	handler: async ({ firestore, payload }) => {
		const userRef = firestore.doc(`users/${payload.userId}`);
		requireRecord(await userRef.get());
		await userRef.update(NO_SUSPENSION);
	},
});

export const voidNoShow = defineCallable({
	authorize: requireOperator,
	schema: object({ reservationId: idSchema }),
	handler: (context) =>
		context.firestore.runTransaction(async (transaction) => {
			const { firestore, payload, now } = context;
			const reservationRef = firestore.doc(
				`reservations/${payload.reservationId}`,
			);
			const reservation = requireRecord(await transaction.get(reservationRef));
			if (reservation.status !== ReservationStatus.NO_SHOW) {
				throw new DomainError(
					ErrorCode.ILLEGAL_TRANSITION,
					`reservationId=${reservation.id} has status=${reservation.status}, not noShow`,
				);
			}
			if (reservation.noShowVoidedAt) return;

			const guestRef = firestore.doc(`users/${reservation.userId}`);
			const guest = requireRecord(await transaction.get(guestRef));
			transaction.update(guestRef, removeNoShow(guest, reservation.id));
			transaction.update(reservationRef, { noShowVoidedAt: now });
			incrementDailyNoShows(context, transaction, reservation, -1);
		}),
});
