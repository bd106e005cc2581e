import { maxBy } from "es-toolkit";
import { object } from "yup";
import { requireGuest } from "./access.js";
import { defineCallable, defineSweep } from "./defineFunction.js";
import { DomainError, ErrorCode } from "./domain/errors.js";
import { toRecords } from "./domain/records.js";
import { getOverdueTransition } from "./domain/reservationTransitions.js";
import { idSchema } from "./domain/schemas.js";
import { discardAbandonedRegistrations } from "./repositories/cardRegistrations.js";
import {
	deletePaymentMethod,
	purgeRemovedTokens,
	readPaymentMethods,
	writeDefaultCard,
} from "./repositories/cards.js";
import { requireRecord } from "./repositories/records.js";
import { queryActiveReservations } from "./repositories/reservations.js";
import { readActiveCaller } from "./repositories/users.js";

const schema = object({ paymentMethodId: idSchema });

const readOwnCard = async ({ firestore, user, payload }, transaction) =>
	requireRecord(
		await transaction.get(
			firestore.doc(`paymentMethods/${payload.paymentMethodId}`),
		),
		{ userId: user.id },
	);

export const setDefaultCard = defineCallable({
	authorize: requireGuest,
	schema,
	handler: (context) =>
		context.firestore.runTransaction(async (transaction) => {
			const card = await readOwnCard(context, transaction);
			const cards = await readPaymentMethods(context, transaction);
			writeDefaultCard(context, transaction, { cards, defaultId: card.id });
		}),
});

const assertNoActiveReservation = async (
	{ firestore, user, now },
	transaction,
) => {
	const reservation = toRecords(
		await transaction.get(queryActiveReservations(firestore, user.id)),
	).find((record) => !getOverdueTransition(record, now));
	if (reservation) {
		throw new DomainError(
			ErrorCode.LAST_CARD_IN_USE,
			`reservationId=${reservation.id} needs the last card of userId=${user.id}`,
		);
	}
};

export const removeCard = defineCallable({
	authorize: requireGuest,
	schema,
	handler: async (context) => {
		const { firestore, user } = context;
		await firestore.runTransaction(async (transaction) => {
			// Locking the user document keeps a reservation request from committing meanwhile.
			await readActiveCaller(context, transaction);
			const card = await readOwnCard(context, transaction);
			const otherCards = (
				await readPaymentMethods(context, transaction)
			).filter(({ id }) => id !== card.id);
			if (otherCards.length === 0)
				await assertNoActiveReservation(context, transaction);

			deletePaymentMethod(context, transaction, card.id);
			if (card.isDefault) {
				const newestCard = maxBy(otherCards, ({ createdAt }) =>
					createdAt.getTime(),
				);
				writeDefaultCard(context, transaction, {
					cards: otherCards,
					defaultId: newestCard?.id ?? null,
				});
			}
		});
		await purgeRemovedTokens(context, user.id);
	},
});

export const retryCardRemovals = defineSweep({
	handler: async (context) => {
		await discardAbandonedRegistrations(context);
		await purgeRemovedTokens(context);
	},
});
