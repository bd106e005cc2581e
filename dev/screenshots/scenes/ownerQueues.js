import { seedOwnedBar } from "../../../test/support/ownerSeeds.js";
import { GatewayMode } from "../../fakes/fakePaymentGateway.js";
import { seedBusyNight } from "../ownerNight.js";
import { LONG_BAR_NAME } from "../sampleBar.js";

const TAB_BY_NAME = {
	requests: "OwnerRequests",
	arrivals: "OwnerArrivals",
	orders: "OwnerOrders",
};

const openBusyTab = async (phone, screen) => {
	const night = await seedBusyNight(phone);
	await phone.signInAs(night.owner, "OwnerTabs", { screen });
	return night;
};

export const captureRequests = async (phone) => {
	await openBusyTab(phone, "OwnerRequests");
	await phone.captureScreen("owner/requests");
	await phone.captureOffline("owner/requests-offline");

	await phone.page.getByRole("button", { name: "Reject" }).first().click();
	await phone.captureScreen("owner/reject-request");
	await phone.pressButton("Not now");

	await phone.pressButton("Reject");
	await phone.captureScreen("owner/reject-cancellation");
	await phone.pressButton("Not now");
	await phone.captureScreen("owner/requests-cancellation");
};

export const captureArrivals = async (phone) => {
	await openBusyTab(phone, "OwnerArrivals");
	await phone.captureScreen("owner/arrivals");
	await phone.captureOffline("owner/arrivals-offline");

	await phone.pressButton("Verify ID & open table");
	await phone.captureScreen("owner/verify-id");
	await phone.page.getByRole("radio", { name: "Seat 3" }).click();
	await phone.captureScreen("owner/verify-id-seat-in-use");
	await phone.pressButton("Close");

	await phone.pressButton("Cancel 한도윤's reservation");
	await phone.captureScreen("owner/cancel-reservation");
	await phone.pressButton("Not now");
	await phone.captureScreen("owner/arrivals-expected");

	await phone.selectTab("Upcoming");
	await phone.captureScreen("owner/upcoming");
};

export const captureTables = async (phone) => {
	const { pairTable, newTable, closedTable } = await openBusyTab(
		phone,
		"OwnerArrivals",
	);
	await phone.selectTab("Tables");
	await phone.captureScreen("owner/tables");

	await phone.openRoute("OwnerTable", { reservationId: pairTable.id });
	await phone.captureScreen("owner/table");
	await phone.pressButton("Close table");
	await phone.captureScreen("owner/table-close");
	await phone.pressButton("Not now");

	await phone.openRoute("OwnerTable", { reservationId: newTable.id });
	await phone.captureScreen("owner/table-empty");
	await phone.openRoute("OwnerTable", { reservationId: closedTable.id });
	await phone.captureScreen("owner/table-closed");
	await phone.captureReload("owner/table", ["ownBar"]);
};

export const captureOrders = async (phone) => {
	const { pairTable, seedServiceCall } = await openBusyTab(
		phone,
		"OwnerOrders",
	);
	await phone.captureScreen("owner/orders");

	await seedServiceCall(pairTable, "wipes", "20:55");
	await seedServiceCall(pairTable, "help", "21:01");
	await phone.waitForText("Go here first");
	await phone.captureScreen("owner/orders-help");

	await phone.captureOffline("owner/orders-offline");

	await phone.page.getByRole("button", { name: "Refund" }).first().click();
	await phone.captureScreen("owner/refund");
	await phone.setGatewayMode(GatewayMode.UNREACHABLE);
	await phone.pressButton("Refund ₩24,000");
	await phone.scrollToText("Refunding");
	await phone.captureScreen("owner/orders-refunding");

	await phone.scrollToText("Table closed");
	await phone.captureScreen("owner/orders-closed-table");
};

export const captureEmptyQueues = async (phone) => {
	const { owner } = await seedOwnedBar(phone, {
		name: LONG_BAR_NAME,
		isAcceptingRequests: false,
	});
	await phone.signInAs(owner);

	for (const [name, screen] of Object.entries(TAB_BY_NAME)) {
		await phone.openRoute("OwnerTabs", { screen });
		await phone.captureScreen(`owner/${name}-empty`);
		await phone.captureReload(`owner/${name}`, ["ownBar"]);
	}

	await phone.openRoute("OwnerTabs", { screen: "OwnerArrivals" });
	for (const name of ["tables", "upcoming"]) {
		await phone.selectTab(name);
		await phone.captureScreen(`owner/${name}-empty`);
	}
	await phone.captureReload("owner/bar", ["bars"]);
};
