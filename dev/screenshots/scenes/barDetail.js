import {
	addMinutes,
	DAY_MINUTES,
} from "../../../functions/domain/seoulTime.js";
import { getFridayTime } from "../../../test/support/time.js";
import { buildDailyHours } from "../../seed/builders.js";
import {
	LONG_BAR_NAME,
	SAMPLE_BAR_FIELDS,
	seedSampleMenu,
	seedSampleReviews,
} from "../sampleBar.js";

const NOW = getFridayTime("19:12");
const START_AT = getFridayTime("20:30");
const BAR_FIELDS = { ...SAMPLE_BAR_FIELDS, photoCount: 4 };

const openBar = async (phone, guest, bar) => {
	await phone.setNow(NOW);
	await phone.signInAs(guest, "BarDetail", {
		barId: bar.id,
		startAtMs: START_AT.getTime(),
	});
};

const captureTab = async (phone, tabName, name) => {
	await phone.selectTab(tabName);
	// A press scrolls to the tabs, whose offset differs between the variants.
	await phone.captureScreen(`bar-detail/${name}`, {
		restoreState: () =>
			phone.page
				.getByRole("tab", { selected: true })
				.last()
				.dispatchEvent("click"),
	});
};

export const captureBarDetail = async (phone) => {
	const bar = await phone.seedBar(BAR_FIELDS);
	await seedSampleMenu(phone, bar);
	await seedSampleReviews(phone, bar);
	await openBar(phone, await phone.seedGuest(), bar);
	await phone.captureScreen("bar-detail/top");

	await captureTab(phone, "Reserve", "reserve");
	await captureTab(phone, "Menu", "menu");
	await captureTab(phone, "Reviews", "reviews");
	await captureTab(phone, "Info", "info");
	await phone.scrollToText("Directions");
	await phone.captureScreen("bar-detail/info-location");
};

export const captureSparseBar = async (phone) => {
	const bar = await phone.seedBar({
		name: LONG_BAR_NAME,
		openingHours: buildDailyHours("11:00", "17:00"),
		mood: null,
	});
	await openBar(phone, await phone.seedGuest(), bar);
	await phone.captureScreen("bar-detail/no-photo-long-name");
	await captureTab(phone, "Menu", "menu-empty");
	await captureTab(phone, "Reviews", "reviews-empty");
};

export const captureUnavailableBar = async (phone) => {
	const bar = await phone.seedBar(BAR_FIELDS);
	await openBar(phone, await phone.seedGuest(), bar);
	await phone.captureOffline("bar-detail/offline");

	await phone.openRoute("BarDetail", { barId: "unpublished" });
	await phone.captureScreen("bar-detail/unpublished");
	await phone.captureFirstLoad("bar-detail/bar", "BarDetail", {
		barId: "stalled",
	});
};

export const captureRequestRestrictions = async (phone) => {
	const bar = await phone.seedBar(BAR_FIELDS);
	const guest = await phone.seedGuest();
	await phone.seedReservation(guest, bar, { status: "confirmed" });
	await openBar(phone, guest, bar);
	await captureTab(phone, "Reserve", "overlap");

	await phone.updateRecord(`bars/${bar.id}`, { isAcceptingRequests: false });
	await phone.waitForText("Requests are paused");
	await captureTab(phone, "Reserve", "paused");

	await phone.updateRecord(`bars/${bar.id}`, { isAcceptingRequests: true });
	await phone.updateRecord(`users/${guest.id}`, {
		noShowCount: 3,
		suspendedUntil: addMinutes(NOW, 7 * DAY_MINUTES),
	});
	await phone.waitForText("Suspended until");
	await captureTab(phone, "Reserve", "suspended");
};

export const captureSeatAlerts = async (phone) => {
	const bar = await phone.seedBar({ ...BAR_FIELDS, seats: 2 });
	await phone.seedReservation(await phone.seedGuest(), bar, {
		status: "confirmed",
		partySize: 2,
	});
	await openBar(phone, await phone.seedGuest(), bar);
	await captureTab(phone, "Reserve", "full");

	await phone.pressButton("Alert me");
	await phone.waitForText("Remove seat alert");
	await phone.callApp("hideToast");
	await phone.captureScreen("bar-detail/seat-alert-set");

	await phone.openRoute("SeatAlerts");
	await phone.captureScreen("seat-alerts/list");
	await phone.captureOffline("seat-alerts/offline");

	await phone.pressButton("Remove the alert");
	await phone.waitForText("No seat alerts");
	await phone.captureScreen("seat-alerts/empty");
};

export const captureSeatAlertsLoading = async (phone) => {
	await phone.signInAs(await phone.seedGuest());
	await phone.captureFirstLoad("seat-alerts/list", "SeatAlerts");
};

export const captureUncachedBar = async (phone) => {
	await phone.signInAs(await phone.seedGuest());
	await phone.callApp("setOnline", false);
	await phone.openRoute("BarDetail", { barId: "uncached" });
	await phone.captureScreen("bar-detail/offline-uncached");
};
