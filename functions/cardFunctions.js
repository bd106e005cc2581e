import { maxBy } from "es-toolkit";
import { logger } from "firebase-functions/logger";
import { object, string } from "yup";
import { requireGuest } from "./access.js";
import { defineCallable, defineSweep } from "./defineFunction.js";
import { listInvalidCardFields, parseCard } from "./domain/cards.js";
import { assertBelowLimit, DomainError, ErrorCode } from "./domain/errors.js";
import { MAX_CARD_COUNT } from "./domain/limits.js";
import { toRecords } from "./domain/records.js";
import { getOverdueTransition } from "./domain/reservationTransitions.js";
import { idSchema } from "./domain/schemas.js";
import {
	createPaymentMethod,
	deletePaymentMethod,
	discardGatewayToken,
	purgeRemovedTokens,
	queryPaymentMethods,
	readPaymentMethods,
	writeDefaultCard,
} from "./repositories/cards.js";
import { requireRecord } from "./repositories/records.js";
import { queryActiveReservations } from "./repositories/reservations.js";
import { readActiveCaller } from "./repositories/users.js";

const schema = object({ paymentMethodId: idSchema });
const cardFieldSchema = string().required().max(32);

const assertBelowCardLimit = (cardCount) =>
	assertBelowLimit(ErrorCode.CARD_LIMIT_REACHED, cardCount, MAX_CARD_COUNT);

const readOwnCard = async ({ firestore, user, payload }, transaction) =>
	requireRecord(
		await transaction.get(
			firestore.doc(`paymentMethods/${payload.paymentMethodId}`),
		),
		{ userId: user.id },
	);

const isRepeatedRegistration = async ({ firestore, user, payload }) => {
	const { paymentMethodId } = payload;
	const snapshot = await firestore
		.doc(`gatewayTokens/${paymentMethodId}`)
		.get();
	if (!snapshot.exists) return false;

	// For this id the gateway would return the token that it is about to remove.
	if (requireRecord(snapshot, { userId: user.id }).isRemoved) {
		throw new DomainError(
			ErrorCode.GATEWAY_UNAVAILABLE,
			`the gateway has not confirmed the removal of paymentMethodId=${paymentMethodId}`,
		);
	}
	return true;
};

const tokenizeCard = async ({ paymentGateway, user, payload }) => {
	const { paymentMethodId } = payload;
	const card = parseCard(payload);
	const result = await paymentGateway
		.registerCard({ paymentMethodId, customerId: user.id, card })
		.catch((error) => {
			logger.error(
				`Card registration failed for paymentMethodId=${paymentMethodId}`,
				error,
			);
			throw new DomainError(
				ErrorCode.GATEWAY_UNAVAILABLE,
				`the gateway did not answer for paymentMethodId=${paymentMethodId}`,
			);
		});
	if (result.isDeclined) {
		throw new DomainError(
			ErrorCode.CARD_DECLINED,
			`the gateway declined paymentMethodId=${paymentMethodId}`,
		);
	}
	return {
		id: paymentMethodId,
		gatewayToken: result.gatewayToken,
		brand: result.brand,
		last4: card.number.slice(-4),
	};
};

const saveCard = (context, card) =>
	context.firestore.runTransaction(async (transaction) => {
		await readActiveCaller(context, transaction);
		const savedCards = await readPaymentMethods(context, transaction);
		if (savedCards.some(({ id }) => id === card.id)) return;

		assertBelowCardLimit(savedCards.length);
		createPaymentMethod(context, transaction, {
			...card,
			isDefault: savedCards.length === 0,
		});
	});

export const registerCard = defineCallable({
	authorize: requireGuest,
	schema: schema.shape({
		number: cardFieldSchema,
		expiry: cardFieldSchema,
		cvc: cardFieldSchema,
	}),
	handler: async (context) => {
		const { firestore, user, payload, now } = context;
		const invalidFields = listInvalidCardFields(payload, now);
		if (invalidFields.length > 0) {
			throw new DomainError(
				ErrorCode.CARD_INVALID,
				`invalid card fields: ${invalidFields.join(", ")}`,
			);
		}
		if (await isRepeatedRegistration(context)) return;
		const savedCards = await queryPaymentMethods(firestore, user.id).get();
		assertBelowCardLimit(savedCards.size);

		const card = await tokenizeCard(context);
		try {
			await saveCard(context, card);
		} catch (error) {
			// A withdrawal or another card won the race, so the gateway must drop this one.
			if (error instanceof DomainError)
				await discardGatewayToken(context, card);
			throw error;
		}
	},
});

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
	handler: (context) => purgeRemovedTokens(context),
});
