import { maxBy } from "es-toolkit";
import { logger } from "firebase-functions/logger";
import { object, string } from "yup";
import { requireGuest } from "./access.js";
import { defineCallable, defineSweep } from "./defineFunction.js";
import { listInvalidCardFields, parseCard } from "./domain/cards.js";
import { assertBelowLimit, DomainError, ErrorCode } from "./domain/errors.js";
import { MAX_CARD_COUNT } from "./domain/limits.js";
import { toRecord, toRecords } from "./domain/records.js";
import { idSchema } from "./domain/schemas.js";
import { assertActiveUser } from "./domain/users.js";
import {
	deletePaymentMethod,
	purgeRemovedTokens,
	queryPaymentMethods,
} from "./repositories/cards.js";
import { requireRecord } from "./repositories/records.js";
import { queryActiveReservations } from "./repositories/reservations.js";

const schema = object({ paymentMethodId: idSchema });
const cardFieldSchema = string().required().max(32);

const readOtherCards = async ({ firestore, user, payload }, transaction) =>
	toRecords(
		await transaction.get(queryPaymentMethods(firestore, user.id)),
	).filter(({ id }) => id !== payload.paymentMethodId);

const readOwnCard = async ({ firestore, user, payload }, transaction) =>
	requireRecord(
		await transaction.get(
			firestore.doc(`paymentMethods/${payload.paymentMethodId}`),
		),
		{ userId: user.id },
	);

/** Makes `defaultId`, which may be null, the only default among `cards`. */
const writeDefaultCard = (
	{ firestore, user },
	transaction,
	cards,
	defaultId,
) => {
	for (const { id } of cards) {
		transaction.update(firestore.doc(`paymentMethods/${id}`), {
			isDefault: id === defaultId,
		});
	}
	transaction.update(firestore.doc(`users/${user.id}`), {
		defaultPaymentMethodId: defaultId,
	});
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
		gatewayToken: result.gatewayToken,
		brand: result.brand,
		last4: card.number.slice(-4),
	};
};

const saveCard = (context, { gatewayToken, brand, last4 }) =>
	context.firestore.runTransaction(async (transaction) => {
		const { firestore, user, payload, now } = context;
		const { paymentMethodId } = payload;
		assertActiveUser(
			toRecord(await transaction.get(firestore.doc(`users/${user.id}`))),
		);
		const cards = toRecords(
			await transaction.get(queryPaymentMethods(firestore, user.id)),
		);
		if (cards.some(({ id }) => id === paymentMethodId)) return;
		assertBelowLimit(
			ErrorCode.CARD_LIMIT_REACHED,
			cards.length,
			MAX_CARD_COUNT,
		);

		const isDefault = cards.length === 0;
		transaction.create(firestore.doc(`paymentMethods/${paymentMethodId}`), {
			userId: user.id,
			brand,
			last4,
			isDefault,
			createdAt: now,
		});
		transaction.create(firestore.doc(`gatewayTokens/${paymentMethodId}`), {
			userId: user.id,
			gatewayToken,
			isRemoved: false,
		});
		if (isDefault)
			writeDefaultCard(context, transaction, cards, paymentMethodId);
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
		const existingSnapshot = await firestore
			.doc(`paymentMethods/${payload.paymentMethodId}`)
			.get();
		if (existingSnapshot.exists) {
			requireRecord(existingSnapshot, { userId: user.id });
			return;
		}
		const { size: cardCount } = await queryPaymentMethods(
			firestore,
			user.id,
		).get();
		assertBelowLimit(ErrorCode.CARD_LIMIT_REACHED, cardCount, MAX_CARD_COUNT);

		const tokenizedCard = await tokenizeCard(context);
		try {
			await saveCard(context, tokenizedCard);
		} catch (error) {
			// A withdrawal or another card won the race, so the gateway must drop this one.
			if (error instanceof DomainError) {
				await firestore.collection("gatewayTokens").add({
					userId: user.id,
					gatewayToken: tokenizedCard.gatewayToken,
					isRemoved: true,
				});
			}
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
			const otherCards = await readOtherCards(context, transaction);
			writeDefaultCard(context, transaction, [card, ...otherCards], card.id);
		}),
});

export const removeCard = defineCallable({
	authorize: requireGuest,
	schema,
	handler: async (context) => {
		const { firestore, user } = context;
		await firestore.runTransaction(async (transaction) => {
			// Locking the user document keeps a reservation request from committing meanwhile.
			await transaction.get(firestore.doc(`users/${user.id}`));
			const card = await readOwnCard(context, transaction);
			const otherCards = await readOtherCards(context, transaction);
			const activeReservations = await transaction.get(
				queryActiveReservations(firestore, user.id),
			);
			if (otherCards.length === 0 && !activeReservations.empty) {
				throw new DomainError(
					ErrorCode.LAST_CARD_IN_USE,
					`paymentMethodId=${card.id} is the last card and activeReservationCount=${activeReservations.size}`,
				);
			}

			deletePaymentMethod(context, transaction, card.id);
			if (card.isDefault) {
				const newestCard = maxBy(otherCards, ({ createdAt }) =>
					createdAt.getTime(),
				);
				writeDefaultCard(
					context,
					transaction,
					otherCards,
					newestCard?.id ?? null,
				);
			}
		});
		await purgeRemovedTokens(context, user.id);
	},
});

export const retryCardRemovals = defineSweep({
	handler: (context) => purgeRemovedTokens(context),
});
