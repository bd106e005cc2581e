export const ACCEPTED_CARD_NUMBER = "4242424242424242";
export const DECLINED_CARD_NUMBER = "4000000000000002";

export const GatewayMode = {
	NORMAL: "normal",
	DECLINE: "decline",
	TIMEOUT_BEFORE_CAPTURE: "timeoutBeforeCapture",
	TIMEOUT_AFTER_CAPTURE: "timeoutAfterCapture",
	/** The charge times out, and is captured just after the first lookup. */
	LATE_CAPTURE: "lateCapture",
	/** Every call times out, lookups included. */
	UNREACHABLE: "unreachable",
};

const BRAND_BY_FIRST_DIGIT = { 3: "Amex", 4: "Visa", 5: "Mastercard" };

const toGatewayToken = (paymentMethodId) => `token-${paymentMethodId}`;

const createTimeoutError = (operation) =>
	new Error(`Fake gateway timed out in operation=${operation}`);

/** An in-memory PaymentGateway. It accepts tokens and references from seeded data too. */
export const createFakePaymentGateway = () => {
	const chargesByOrderId = new Map();
	const lateChargesByOrderId = new Map();
	const removedTokens = new Set();
	let mode = GatewayMode.NORMAL;

	const assertReachable = (operation) => {
		if (mode === GatewayMode.UNREACHABLE) throw createTimeoutError(operation);
	};

	const captureCharge = ({ orderId, amountKrw }) => {
		if (!chargesByOrderId.has(orderId)) {
			chargesByOrderId.set(orderId, {
				orderId,
				amountKrw,
				paymentRef: `payment-${orderId}`,
				isRefunded: false,
			});
		}
		return chargesByOrderId.get(orderId);
	};

	return {
		registerCard: async ({ paymentMethodId, card }) => {
			assertReachable("registerCard");
			if (card.number === DECLINED_CARD_NUMBER || mode === GatewayMode.DECLINE)
				return { isDeclined: true };

			const gatewayToken = toGatewayToken(paymentMethodId);
			removedTokens.delete(gatewayToken);
			return {
				isDeclined: false,
				gatewayToken,
				brand: BRAND_BY_FIRST_DIGIT[card.number[0]] ?? "BC",
			};
		},
		chargeCard: async (request) => {
			assertReachable("chargeCard");
			if (
				mode === GatewayMode.DECLINE ||
				removedTokens.has(request.gatewayToken)
			)
				return { isDeclined: true };
			if (mode === GatewayMode.NORMAL)
				return {
					isDeclined: false,
					paymentRef: captureCharge(request).paymentRef,
				};

			if (mode === GatewayMode.TIMEOUT_AFTER_CAPTURE) captureCharge(request);
			if (mode === GatewayMode.LATE_CAPTURE)
				lateChargesByOrderId.set(request.orderId, request);
			throw createTimeoutError("chargeCard");
		},
		findCharge: async ({ orderId }) => {
			assertReachable("findCharge");
			const charge = chargesByOrderId.get(orderId);
			if (lateChargesByOrderId.has(orderId))
				captureCharge(lateChargesByOrderId.get(orderId));
			return charge ? { paymentRef: charge.paymentRef } : null;
		},
		refundCharge: async ({ paymentRef }) => {
			assertReachable("refundCharge");
			for (const charge of chargesByOrderId.values()) {
				if (charge.paymentRef === paymentRef) charge.isRefunded = true;
			}
		},
		removeCard: async ({ paymentMethodId }) => {
			assertReachable("removeCard");
			removedTokens.add(toGatewayToken(paymentMethodId));
		},

		getMode: () => mode,
		setMode: (nextMode) => {
			mode = nextMode;
		},
		listCharges: () => [...chargesByOrderId.values()],
		listRemovedTokens: () => [...removedTokens],
	};
};
