import { kebabCase } from "es-toolkit";
import { CancelReason } from "../../../functions/domain/enums.js";
import {
	addMinutes,
	DAY_MINUTES,
} from "../../../functions/domain/seoulTime.js";
import { LocationStatus } from "../../../src/utils/locationStatus.js";
import { seedReview } from "../../../test/support/recordSeeds.js";
import { getFridayTime, getSaturdayTime } from "../../../test/support/time.js";
import { createPositionNear } from "../../fakes/fakeDevice.js";
import { LONG_BAR_NAME, SAMPLE_BAR_FIELDS } from "../sampleBar.js";

const BAR_FIELDS = { directions: SAMPLE_BAR_FIELDS.directions, photoCount: 1 };
const START_AT = getFridayTime("20:00");

const DETAIL_STATES = [
	{ name: "requested", time: "17:02", status: "requested" },
	{
		name: "confirmed",
		time: "18:00",
		status: "confirmed",
		moodPreference: "quiet",
	},
	{ name: "cancel-requested", time: "19:36", status: "cancelRequested" },
	{
		name: "cancel-rejected",
		time: "19:50",
		status: "cancelRequested",
		cancelRejectedAt: getFridayTime("19:40"),
	},
	{ name: "checked-in", time: "19:56", status: "checkedIn" },
	{ name: "seated", time: "20:10", status: "seated" },
	{ name: "overdue", time: "20:30", status: "confirmed" },
	{ name: "completed", time: "22:00", status: "completed" },
	{ name: "rejected", time: "22:00", status: "rejected" },
	{
		name: "expired",
		time: "22:00",
		status: "expired",
		barName: LONG_BAR_NAME,
		barPhotoId: null,
	},
	{ name: "no-show", time: "22:00", status: "noShow" },
	{
		name: "no-show-voided",
		time: "22:00",
		status: "noShow",
		noShowVoidedAt: getFridayTime("21:00"),
	},
];

const signInAtBar = async (phone) => {
	const [guest, bar] = await Promise.all([
		phone.seedGuest(),
		phone.seedBar(BAR_FIELDS),
	]);
	await phone.callApp("setPosition", createPositionNear(bar, 20));
	await phone.signInAs(guest);
	return { guest, bar };
};

const openReservation = async (phone, { guest, bar }, { time, ...fields }) => {
	const reservation = await phone.seedReservation(guest, bar, fields);
	await phone.setNow(getFridayTime(time));
	await phone.openRoute("ReservationDetail", { reservationId: reservation.id });
	return reservation;
};

export const captureStatuses = async (phone) => {
	const visit = await signInAtBar(phone);
	for (const { name, ...state } of DETAIL_STATES) {
		await openReservation(phone, visit, state);
		await phone.captureScreen(`reservation/${name}`);
	}
};

export const captureCancelReasons = async (phone) => {
	const visit = await signInAtBar(phone);
	for (const cancelReason of Object.values(CancelReason)) {
		await openReservation(phone, visit, {
			time: "22:00",
			status: "cancelled",
			cancelReason,
		});
		await phone.captureScreen(
			`reservation/cancelled-${kebabCase(cancelReason)}`,
		);
	}
};

export const captureReviewedVisit = async (phone) => {
	const reservation = await openReservation(phone, await signInAtBar(phone), {
		time: "22:00",
		status: "completed",
	});
	await seedReview(phone, reservation);
	await phone.waitForText("Your review");
	await phone.captureScreen("reservation/completed-reviewed");
};

export const captureCancellationSheets = async (phone) => {
	await openReservation(phone, await signInAtBar(phone), {
		time: "19:20",
		status: "confirmed",
	});
	await phone.pressButton("Cancel");
	await phone.captureScreen("reservation/cancel-sheet");

	await phone.setNow(getFridayTime("19:40"));
	await phone.waitForText("Ask the bar to cancel?");
	await phone.captureScreen("reservation/cancellation-request-sheet");
};

export const captureCheckIn = async (phone) => {
	const visit = await signInAtBar(phone);
	await openReservation(phone, visit, { time: "19:51", status: "confirmed" });

	const captureLocation = async (name, method, value) => {
		await phone.callApp(method, value);
		await phone.setNow(getFridayTime("19:51"));
		await phone.captureScreen(`reservation/check-in-${name}`);
	};
	const farPosition = createPositionNear(visit.bar, 120);
	await captureLocation("too-far", "setPosition", farPosition);
	await captureLocation("weak-signal", "setPosition", {
		...farPosition,
		accuracyMeters: 90,
	});
	for (const status of [
		LocationStatus.SERVICES_OFF,
		LocationStatus.PERMISSION_DENIED,
		LocationStatus.APPROXIMATE,
	])
		await captureLocation(kebabCase(status), "setLocationStatus", status);
	await captureLocation(
		"ready",
		"setPosition",
		createPositionNear(visit.bar, 20),
	);

	await phone.captureOffline("reservation/offline");
};

export const captureReservationLists = async (phone) => {
	const { guest, bar } = await signInAtBar(phone);
	const otherBar = await phone.seedBar({ name: LONG_BAR_NAME });
	const captureTabs = async (suffix) => {
		for (const tabName of ["Past", "Upcoming"]) {
			await phone.selectTab(tabName);
			await phone.captureScreen(
				`reservations/${tabName.toLowerCase()}${suffix}`,
			);
		}
	};
	await phone.openRoute("GuestTabs", { screen: "Reservations" });
	await captureTabs("-empty");

	await phone.seedReservation(guest, bar, { status: "confirmed" });
	await phone.seedReservation(guest, otherBar, {
		startAt: getSaturdayTime("21:00"),
		partySize: 2,
	});
	for (const [index, status] of [
		"completed",
		"cancelled",
		"noShow",
		"expired",
		"rejected",
	].entries()) {
		await phone.seedReservation(guest, index === 1 ? otherBar : bar, {
			status,
			startAt: addMinutes(START_AT, -(index + 3) * DAY_MINUTES),
		});
	}
	await captureTabs("");
	await phone.captureOffline("reservations/offline");
};

export const captureLoadingStates = async (phone) => {
	await phone.signInAs(await phone.seedGuest(), "GuestTabs", {
		screen: "Reservations",
	});
	await phone.captureReload("reservations/list", ["reservations"]);
	await phone.captureFirstLoad("reservation/detail", "ReservationDetail", {
		reservationId: "stalled",
	});
};
