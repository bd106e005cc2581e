import { groupBy, mapValues, once, sumBy } from "es-toolkit";
import { setUpVisitServer } from "../../support/visitServer.js";
import { runFaults } from "./faultRun.js";

const SEED = 20270115;

const server = setUpVisitServer();
// The database is cleared before each test, so all of them read one snapshot.
const getFinalState = once(() => runFaults(server, SEED));

const filterByStatus = (orders, status) =>
	orders.filter((order) => order.status === status);

const sumField = (records, fieldName) =>
	sumBy(records, (record) => record[fieldName]);

const indexField = (records, keyName, fieldName) =>
	Object.fromEntries(
		records.map((record) => [record[keyName], record[fieldName]]),
	);

test("the run places at least 300 orders", async () => {
	const { orders } = await getFinalState();

	expect(orders.length).toBeGreaterThanOrEqual(300);
});

test("the run takes orders down every reconciliation path", async () => {
	const { unreconciledOrders, orders } = await getFinalState();

	const earlierStatuses = indexField(unreconciledOrders, "id", "status");
	const paths = orders.map(
		({ id, status, paymentRef }) =>
			`${earlierStatuses[id]} to ${status}, ${paymentRef ? "captured" : "not captured"}`,
	);
	expect(paths).toEqual(
		expect.arrayContaining([
			"paid to paid, captured",
			"paid to paid, not captured",
			"paid to refunded, captured",
			"refunded to refunded, captured",
			"pending to paid, captured",
			"pending to failed, not captured",
			"failed to failed, captured",
			"failed to failed, not captured",
		]),
	);
});

test("the gateway's net charges equal the paid orders' card amounts", async () => {
	const { charges, orders } = await getFinalState();

	const netCharges = charges.filter(({ isRefunded }) => !isRefunded);
	const cardOrders = filterByStatus(orders, "paid").filter(
		({ cardChargedKrw }) => cardChargedKrw > 0,
	);
	expect(indexField(netCharges, "orderId", "amountKrw")).toEqual(
		indexField(cardOrders, "id", "cardChargedKrw"),
	);
});

test("every balance equals its ledger", async () => {
	const { users, pointEntries } = await getFinalState();

	const balances = indexField(users, "id", "pointsBalance");
	const entriesByUserId = groupBy(pointEntries, ({ userId }) => userId);
	expect(balances).toEqual(
		mapValues(balances, (_, userId) =>
			sumField(entriesByUserId[userId] ?? [], "delta"),
		),
	);
});

test("only a paid order moves points", async () => {
	const { orders, pointEntries } = await getFinalState();

	const entriesByOrderId = groupBy(pointEntries, ({ refId }) => refId);
	expect(
		orders.map(({ id }) => sumField(entriesByOrderId[id] ?? [], "delta")),
	).toEqual(
		orders.map(({ status, pointsEarned, pointsUsed }) =>
			status === "paid" ? pointsEarned - pointsUsed : 0,
		),
	);
});

test("no order is pending or awaits reconciliation", async () => {
	const { orders } = await getFinalState();

	expect(
		orders.filter(
			({ status, reconcileAt }) => status === "pending" || reconcileAt !== null,
		),
	).toEqual([]);
});

test("unservedOrders equals the paid, unserved orders", async () => {
	const { orders, unservedOrders } = await getFinalState();

	expect(unservedOrders).toEqual(
		filterByStatus(orders, "paid").filter(({ servedAt }) => servedAt === null),
	);
});

test("dailySales equals the orders", async () => {
	const { orders, dailySales } = await getFinalState();

	const ordersByBarId = groupBy(
		orders.filter(({ paidAt }) => paidAt),
		({ barId }) => barId,
	);
	const expectedSales = mapValues(ordersByBarId, (barOrders) => {
		const paidOrders = filterByStatus(barOrders, "paid");
		const refundedOrders = filterByStatus(barOrders, "refunded");
		return expect.objectContaining({
			orderCount: paidOrders.length,
			salesKrw: sumField(paidOrders, "totalKrw"),
			cardChargedKrw: sumField(paidOrders, "cardChargedKrw"),
			pointsUsed: sumField(paidOrders, "pointsUsed"),
			itemCount: sumField(
				paidOrders.flatMap(({ items }) => items),
				"qty",
			),
			refundCount: refundedOrders.length,
			refundedKrw: sumField(refundedOrders, "totalKrw"),
		});
	});
	const salesEntries = dailySales.map((sales) => [
		sales.barId,
		{
			refundCount: 0,
			refundedKrw: 0,
			...sales,
			itemCount: sumField(Object.values(sales.items), "qty"),
		},
	]);
	expect(Object.fromEntries(salesEntries)).toEqual(expectedSales);
});
