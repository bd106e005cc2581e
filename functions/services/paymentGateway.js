// The client of the contract in docs/payment-gateway.md.

// A charge and the lookup after its timeout must both fit in a callable's 60 s.
export const GATEWAY_TIMEOUTS = { writeMs: 35_000, lookupMs: 10_000 };

const isDecline = ({ status, body }) =>
	status === 402 && body?.code === "declined";

// A 404 without this code comes from a wrong address and says nothing about the resource.
const isNotFound = ({ status, body }) =>
	status === 404 && body?.code === "notFound";

/** Returns the string fields `fieldNames` of a successful reply, or throws. */
const requireFields = ({ requestLine, ok, status, body }, fieldNames) => {
	const fields = fieldNames.map((name) => [name, body?.[name]]);
	if (ok && fields.every(([, value]) => value && typeof value === "string"))
		return Object.fromEntries(fields);
	// The body stays out of the message, since it may echo a card number.
	throw new Error(
		`Unexpected gateway reply to ${requestLine}: status=${status}, expectedFields=[${fieldNames}]`,
	);
};

const assertSuccess = (reply) => requireFields(reply, []);

/** `getSettings` returns `{ baseUrl, secret }`. A rejection means that the result is unknown. */
export const createPaymentGateway = ({
	getSettings,
	timeouts = GATEWAY_TIMEOUTS,
}) => {
	const sendRequest = async (method, pathSegments, requestBody) => {
		const { baseUrl, secret } = getSettings();
		const path = pathSegments.map(encodeURIComponent).join("/");
		const response = await fetch(`${baseUrl.replace(/\/$/, "")}/${path}`, {
			method,
			headers: {
				Authorization: `Bearer ${secret}`,
				...(requestBody && { "Content-Type": "application/json" }),
			},
			body: JSON.stringify(requestBody),
			// A redirect would send the card number to another address.
			redirect: "error",
			signal: AbortSignal.timeout(
				method === "GET" ? timeouts.lookupMs : timeouts.writeMs,
			),
		});
		return {
			requestLine: `${method} /${pathSegments[0]}`,
			ok: response.ok,
			status: response.status,
			body: await response.json().catch(() => null),
		};
	};

	return {
		registerCard: async ({ paymentMethodId, customerId, card }) => {
			const reply = await sendRequest(
				"PUT",
				["customers", customerId, "cards", paymentMethodId],
				card,
			);
			if (isDecline(reply)) return { isDeclined: true };
			return {
				isDeclined: false,
				...requireFields(reply, ["gatewayToken", "brand"]),
			};
		},
		chargeCard: async ({ orderId, gatewayToken, amountKrw }) => {
			const reply = await sendRequest("PUT", ["charges", orderId], {
				gatewayToken,
				amountKrw,
			});
			if (isDecline(reply)) return { isDeclined: true };
			return { isDeclined: false, ...requireFields(reply, ["paymentRef"]) };
		},
		findCharge: async ({ orderId }) => {
			const reply = await sendRequest("GET", ["charges", orderId]);
			return isNotFound(reply) ? null : requireFields(reply, ["paymentRef"]);
		},
		refundCharge: async ({ paymentRef }) => {
			assertSuccess(await sendRequest("PUT", ["refunds", paymentRef]));
		},
		removeCard: async ({ customerId, paymentMethodId, gatewayToken }) => {
			const reply = await sendRequest("POST", ["card-removals"], {
				customerId,
				paymentMethodId,
				gatewayToken,
			});
			if (!isNotFound(reply)) assertSuccess(reply);
		},
	};
};
