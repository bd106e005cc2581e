import { mapValues, range } from "es-toolkit";
import {
	createFakePaymentGateway,
	GatewayMode,
} from "../../../dev/fakes/fakePaymentGateway.js";
import { createRandom } from "../../../dev/random.js";
import { buildBar, buildOrderLine } from "../../../dev/seed/builders.js";
import { payOrder, refundOrder } from "../../../functions/chargeFunctions.js";
import { OrderStatus } from "../../../functions/domain/enums.js";
import { ErrorCode, getErrorCode } from "../../../functions/domain/errors.js";
import { calculateTotalKrw } from "../../../functions/domain/orders.js";
import { calculateOrderPayment } from "../../../functions/domain/points.js";
import { DAY_MINUTES } from "../../../functions/domain/seoulTime.js";
import { suspendAtGateway } from "./gatewayCalls.js";

// Tables run in parallel, each with its own seed and its own gateway, so that
// one table's fault reaches no other. Tables of one bar share its dailySales.

const BAR_COUNT = 25;
const TABLES_PER_BAR = 2;
const ORDERS_PER_TABLE = 6;

const CHARGE_MODES = [
	...Object.values(GatewayMode),
	GatewayMode.NORMAL,
	GatewayMode.NORMAL,
];
const REFUND_MODES = [
	GatewayMode.UNREACHABLE,
	GatewayMode.NORMAL,
	GatewayMode.NORMAL,
];

// How a call is delivered. `sendCall(idSuffix)` addresses another order when given a suffix.
const DELIVERIES = {
	single: ({ sendCall }) => sendCall(),
	repeated: ({ sendCall }) => sendCall().then(() => sendCall()),
	simultaneous: ({ sendCall }) => Promise.all([sendCall(), sendCall()]),
	crashBeforeGateway: ({ gateway, operation, sendCall }) =>
		suspendAtGateway(gateway, { operation, isApplied: false }, sendCall),
	crashAfterGateway: ({ gateway, operation, sendCall }) =>
		suspendAtGateway(gateway, { operation, isApplied: true }, sendCall),
};
const CHARGE_DELIVERIES = {
	...DELIVERIES,
	competing: ({ sendCall }) =>
		Promise.all([sendCall(), sendCall("-competing")]),
};

const ignorePointsConflict = (error) => {
	if (getErrorCode(error) !== ErrorCode.POINTS_CHANGED) throw error;
};

const runTable = async (server, { bar, owner, menuItems, seed }) => {
	const { getFraction, getInteger, pickItem } = createRandom(seed);
	const gateway = createFakePaymentGateway();
	const guest = await server.seedGuest();
	const session = await server.seedTableSession(guest, bar);
	await server.seedPoints(pickItem([99, 250, 30_000]), guest);

	const callFunction = (createFunction, { id, role }, data) =>
		createFunction({ ...server.services, paymentGateway: gateway }).run({
			data,
			auth: { uid: id, token: { role } },
		});

	const placeOrder = async (orderId) => {
		const items = menuItems
			.slice(getInteger(0, 2))
			.map((menuItem) => buildOrderLine(menuItem, getInteger(1, 3)));
		const { pointsBalance } = await server.getRecord(`users/${guest.id}`);
		const { pointsUsed } = calculateOrderPayment({
			totalKrw: calculateTotalKrw(items),
			pointsBalance,
			shouldSpendPoints: getFraction() < 0.5,
		});
		const sendCall = (idSuffix = "") =>
			callFunction(payOrder, guest, {
				orderId: orderId + idSuffix,
				sessionId: session.id,
				items,
				pointsUsed,
			}).catch(ignorePointsConflict);

		gateway.setMode(pickItem(CHARGE_MODES));
		await pickItem(Object.values(CHARGE_DELIVERIES))({
			gateway,
			operation: "chargeCard",
			sendCall,
		});
	};

	const refundIfPaid = async (orderId) => {
		gateway.setMode(pickItem(REFUND_MODES));
		const deliverCall = pickItem(Object.values(DELIVERIES));
		const order = await server.getRecord(`orders/${orderId}`);
		if (order?.status !== OrderStatus.PAID) return;

		await deliverCall({
			gateway,
			operation: "refundCharge",
			sendCall: () => callFunction(refundOrder, owner, { orderId }),
		});
	};

	for (const orderIndex of range(ORDERS_PER_TABLE)) {
		const orderId = `${session.id}-${orderIndex}`;
		await placeOrder(orderId);
		if (getFraction() < 0.5) await refundIfPaid(orderId);
	}
	gateway.setMode(GatewayMode.NORMAL);
	return { sessionId: session.id, gateway };
};

const runBar = async (server, seed) => {
	const bar = await server.seedRecord("bars", buildBar());
	const owner = await server.seedOwner(bar);
	const menuItems = await Promise.all(
		[23_450, 9000, 150].map((priceKrw) =>
			server.seedMenuItem(bar, { priceKrw }),
		),
	);
	return Promise.all(
		range(TABLES_PER_BAR).map((index) =>
			runTable(server, { bar, owner, menuItems, seed: `${seed}-${index}` }),
		),
	);
};

/** Returns a gateway that passes each request to the table whose session id it contains. */
const mergeGateways = (tables) =>
	mapValues(
		{ findCharge: "orderId", refundCharge: "paymentRef" },
		(fieldName, operation) => (request) =>
			tables
				.find(({ sessionId }) => request[fieldName].includes(sessionId))
				.gateway[operation](request),
	);

/** Places and refunds orders under random faults, reconciles, and resolves to the final state. */
export const runFaults = async (server, seed) => {
	const tables = (
		await Promise.all(
			range(BAR_COUNT).map((index) => runBar(server, `${seed}-${index}`)),
		)
	).flat();
	const unreconciledOrders = await server.listRecords("orders");

	server.services.paymentGateway = mergeGateways(tables);
	for (const minuteCount of [2, 1, DAY_MINUTES])
		await server.reconcileAfter(minuteCount);

	return {
		unreconciledOrders,
		charges: tables.flatMap(({ gateway }) => gateway.listCharges()),
		orders: await server.listRecords("orders"),
		unservedOrders: await server.listRecords("unservedOrders"),
		users: await server.listRecords("users"),
		pointEntries: await server.listRecords("pointEntries"),
		dailySales: await server.listRecords("dailySales"),
	};
};
