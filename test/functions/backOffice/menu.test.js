import { sortBy } from "es-toolkit";
import { setUpOperatorServer } from "../../support/operatorServer.js";
import { expectRefusal } from "../../support/refusals.js";

const server = setUpOperatorServer();

const NEW_ITEM = {
	menuItemId: "item-1",
	isNew: true,
	changes: {
		name: "모둠꼬치",
		priceKrw: 16_000,
		category: "food",
		illustration: "skewer",
		available: true,
	},
};

const listItemNames = async () =>
	sortBy(await server.listRecords("menuItems"), ["order"]).map(
		({ name }) => name,
	);

const changePrice = (bar, menuItem, priceKrw) =>
	server.callAsOperator("saveMenuItem", {
		barId: bar.id,
		menuItemId: menuItem.id,
		changes: { priceKrw },
	});

test("adds an item at the end of the menu", async () => {
	const bar = await server.seedBar();
	await server.seedMenuItem(bar, { name: "하이볼", order: 7 });

	await server.callAsOperator("saveMenuItem", { barId: bar.id, ...NEW_ITEM });

	expect(await listItemNames()).toEqual(["하이볼", "모둠꼬치"]);
});

test("refuses an item of a missing bar", async () => {
	const savePromise = server.callAsOperator("saveMenuItem", {
		barId: "missing",
		...NEW_ITEM,
	});

	await expectRefusal(savePromise, "NOT_FOUND");
});

test("keeps an item sold out when its price changes", async () => {
	const bar = await server.seedBar();
	const menuItem = await server.seedMenuItem(bar, { available: false });

	await changePrice(bar, menuItem, 9500);

	expect(await server.listRecords("menuItems")).toEqual([
		{ ...menuItem, priceKrw: 9500 },
	]);
});

test.each([99, 10_000_001, 9000.5])("refuses priceKrw=%d", async (priceKrw) => {
	const bar = await server.seedBar();
	const menuItem = await server.seedMenuItem(bar);

	await expectRefusal(changePrice(bar, menuItem, priceKrw), "INVALID_PAYLOAD");
});

test("refuses to edit an item through another bar", async () => {
	const menuItem = await server.seedMenuItem(await server.seedBar());
	const otherBar = await server.seedBar();

	await expectRefusal(changePrice(otherBar, menuItem, 9500), "NOT_FOUND");
});

test("does not restore a removed item on an edit", async () => {
	const bar = await server.seedBar();
	const menuItem = await server.seedMenuItem(bar);
	await server.callAsOperator("removeMenuItem", { menuItemId: menuItem.id });

	await expectRefusal(changePrice(bar, menuItem, 9500), "NOT_FOUND");
});

test("accepts the removal of an item that is already gone", async () => {
	await expect(
		server.callAsOperator("removeMenuItem", { menuItemId: "missing" }),
	).resolves.toBeUndefined();
});

test("puts an item that a reordering omits last", async () => {
	const bar = await server.seedBar();
	for (const [order, name] of ["a", "b", "c"].entries())
		await server.seedMenuItem(bar, { id: name, name, order });

	await server.callAsOperator("reorderMenuItems", {
		barId: bar.id,
		menuItemIds: ["c", "b"],
	});

	expect(await listItemNames()).toEqual(["c", "b", "a"]);
});

test("does not reorder another bar's item", async () => {
	const menuItem = await server.seedMenuItem(await server.seedBar(), {
		order: 5,
	});
	const otherBar = await server.seedBar();

	await server.callAsOperator("reorderMenuItems", {
		barId: otherBar.id,
		menuItemIds: [menuItem.id],
	});

	expect(await server.listRecords("menuItems")).toEqual([menuItem]);
});
