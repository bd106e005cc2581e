import { seedOwnedBar } from "../../../test/support/ownerSeeds.js";
import { GatewayMode } from "../../fakes/fakePaymentGateway.js";
import { captureFallbacks, seedBusyNight } from "../ownerNight.js";

const TAB_BY_NAME = {
	requests: "OwnerRequests",
	arrivals: "OwnerArrivals",
	orders: "OwnerOrders",
};

const getButton = (page, name) =>
	page.getByRole("button", { name, exact: true });

const openBusyTab = async (phone, screen) => {
	const night = await seedBusyNight(phone);
	await phone.signInAs(night.owner, "OwnerTabs", { screen });
	return night;
};

export const captureRequests = async (phone) => {
	const { page, captureScreen } = phone;
	await openBusyTab(phone, "OwnerRequests");
	await captureScreen("owner/requests");

	await getButton(page, "Reject").first().click();
	await captureScreen("owner/reject-request");
	await getButton(page, "Not now").click();

	await getButton(page, "Reject").last().click();
	await captureScreen("owner/reject-cancellation");
	await getButton(page, "Not now").click();
	await captureScreen("owner/requests-cancellation");
};

export const captureArrivals = async (phone) => {
	const { page, captureScreen } = phone;
	await openBusyTab(phone, "OwnerArrivals");
	await captureScreen("owner/arrivals");

	await getButton(page, "Verify ID & open table").click();
	await captureScreen("owner/verify-id");
	await page.getByRole("radio", { name: "Seat 3" }).click();
	await captureScreen("owner/verify-id-seat-in-use");
	await getButton(page, "Close").click();

	await getButton(page, "Cancel 한도윤's reservation").click();
	await captureScreen("owner/cancel-reservation");
	await getButton(page, "Not now").click();
	await captureScreen("owner/arrivals-expected");

	await page.getByRole("tab", { name: "Upcoming" }).click();
	await captureScreen("owner/upcoming");
};

export const captureTables = async (phone) => {
	const { page, captureScreen, openRoute } = phone;
	const { pairTable, newTable, closedTable } = await openBusyTab(
		phone,
		"OwnerArrivals",
	);
	await page.getByRole("tab", { name: "Tables" }).click();
	await captureScreen("owner/tables");

	await openRoute("OwnerTable", { reservationId: pairTable.id });
	await captureScreen("owner/table");
	await getButton(page, "Close table").click();
	await captureScreen("owner/table-close");
	await getButton(page, "Not now").click();

	await openRoute("OwnerTable", { reservationId: newTable.id });
	await captureScreen("owner/table-empty");
	await openRoute("OwnerTable", { reservationId: closedTable.id });
	await captureScreen("owner/table-closed");
	await captureFallbacks(phone, "table");
};

export const captureOrders = async (phone) => {
	const { page, callApp, captureScreen } = phone;
	const { pairTable, seedServiceCall } = await openBusyTab(
		phone,
		"OwnerOrders",
	);
	await captureScreen("owner/orders");

	await seedServiceCall(pairTable, "wipes", "20:55");
	await seedServiceCall(pairTable, "help", "21:01");
	await page.getByText("Go here first").waitFor();
	await captureScreen("owner/orders-help");

	await callApp("setOnline", false);
	await captureScreen("owner/orders-offline");
	await callApp("setOnline", true);

	await getButton(page, "Refund").first().click();
	await captureScreen("owner/refund");
	await phone.setGatewayMode(GatewayMode.UNREACHABLE);
	await getButton(page, "Refund ₩24,000").click();
	await page.getByText("Refunding").scrollIntoViewIfNeeded();
	await captureScreen("owner/orders-refunding");

	await page.getByText("Table closed").scrollIntoViewIfNeeded();
	await captureScreen("owner/orders-closed-table");
};

export const captureEmptyQueues = async (phone) => {
	const { page, captureScreen, openRoute } = phone;
	const { owner } = await seedOwnedBar(phone, {
		name: "을지로 골목 끝에서 혼자 마시는 아주 작은 위스키 바",
		isAcceptingRequests: false,
	});
	await phone.signInAs(owner);

	for (const [name, screen] of Object.entries(TAB_BY_NAME)) {
		await openRoute("OwnerTabs", { screen });
		await captureScreen(`owner/${name}-empty`);
		await captureFallbacks(phone, name);
	}

	await openRoute("OwnerTabs", { screen: "OwnerArrivals" });
	for (const name of ["tables", "upcoming"]) {
		await page.getByRole("tab", { name }).click();
		await captureScreen(`owner/${name}-empty`);
	}
	await captureFallbacks(phone, "bar", ["bars"]);
};
