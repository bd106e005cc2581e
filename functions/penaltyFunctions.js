import { object } from "yup";
import { requireOperator } from "./access.js";
import { defineCallable } from "./defineFunction.js";
import { ReservationStatus } from "./domain/enums.js";
import { DomainError, ErrorCode } from "./domain/errors.js";
import { idSchema } from "./domain/schemas.js";
import { NO_SUSPENSION, removeNoShow } from "./domain/suspension.js";
import { incrementDailyNoShows } from "./repositories/dailySales.js";
import { updatePenalty } from "./repositories/penalties.js";
import { requireRecord } from "./repositories/records.js";

export const liftSuspension = defineCallable({
	authorize: requireOperator,
	schema: object({ userId: idSchema }),
	handler: (context) =>
		context.firestore.runTransaction((transaction) =>
			updatePenalty(
				context,
				transaction,
				context.payload.userId,
				() => NO_SUSPENSION,
			),
		),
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

			await updatePenalty(context, transaction, reservation.userId, (penalty) =>
				removeNoShow(penalty, reservation.id),
			);
			transaction.update(reservationRef, { noShowVoidedAt: now });
			incrementDailyNoShows(context, transaction, reservation, -1);
		}),
});
