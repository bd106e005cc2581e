import { logger } from "firebase-functions/logger";
import { object, string } from "yup";
import { requireGuest } from "./access.js";
import { defineCallable } from "./defineFunction.js";
import { listInvalidCardFields, parseCard } from "./domain/cards.js";
import { assertBelowLimit, DomainError, ErrorCode } from "./domain/errors.js";
import { MAX_CARD_COUNT } from "./domain/limits.js";
import { idSchema } from "./domain/schemas.js";
import {
	discardRegistration,
	getRegistrationRef,
	startRegistration,
} from "./repositories/cardRegistrations.js";
import {
	createPaymentMethod,
	readPaymentMethods,
} from "./repositories/cards.js";
import { requireRecord } from "./repositories/records.js";
import { readActiveCaller } from "./repositories/users.js";

const cardFieldSchema = string().required().max(32);

const assertBelowCardLimit = (cardCount) =>
	assertBelowLimit(ErrorCode.CARD_LIMIT_REACHED, cardCount, MAX_CARD_COUNT);

/** Stores the registration, unless an earlier call has already saved its card. */
const storeRegistration = (context) =>
	context.firestore.runTransaction(async (transaction) => {
		const { firestore, user, payload } = context;
		const { paymentMethodId } = payload;
		const snapshots = await transaction.getAll(
			firestore.doc(`gatewayTokens/${paymentMethodId}`),
			getRegistrationRef(firestore, paymentMethodId),
		);
		// Either document reserves the id for its user.
		const [token] = snapshots.map((snapshot) =>
			snapshot.exists ? requireRecord(snapshot, { userId: user.id }) : null,
		);
		// For this id the gateway would return the token that it is about to remove.
		if (token?.isRemoved) {
			throw new DomainError(
				ErrorCode.GATEWAY_UNAVAILABLE,
				`the gateway has not confirmed the removal of paymentMethodId=${paymentMethodId}`,
			);
		}
		if (token) return { isRepeated: true };

		const savedCards = await readPaymentMethods(context, transaction);
		assertBelowCardLimit(savedCards.length);
		startRegistration(context, transaction, paymentMethodId);
		return { isRepeated: false };
	});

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
		transaction.delete(getRegistrationRef(context.firestore, card.id));
	});

const discardCard = (context, card) => {
	const batch = context.firestore.batch();
	discardRegistration(context, batch, { ...card, userId: context.user.id });
	return batch.commit();
};

export const registerCard = defineCallable({
	authorize: requireGuest,
	schema: object({
		paymentMethodId: idSchema,
		number: cardFieldSchema,
		expiry: cardFieldSchema,
		cvc: cardFieldSchema,
	}),
	handler: async (context) => {
		const { payload, now } = context;
		const invalidFields = listInvalidCardFields(payload, now);
		if (invalidFields.length > 0) {
			throw new DomainError(
				ErrorCode.CARD_INVALID,
				`invalid card fields: ${invalidFields.join(", ")}`,
			);
		}
		const { isRepeated } = await storeRegistration(context);
		if (isRepeated) return;

		const card = await tokenizeCard(context);
		try {
			await saveCard(context, card);
		} catch (error) {
			// A withdrawal or another card won the race, so the gateway must drop this one.
			if (error instanceof DomainError) await discardCard(context, card);
			throw error;
		}
	},
});
