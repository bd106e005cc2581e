import { kebabCase } from "es-toolkit";
import {
	CancelReason,
	NotificationType,
} from "../../../functions/domain/enums.js";
import {
	addMinutes,
	DAY_MINUTES,
} from "../../../functions/domain/seoulTime.js";
import { LocationStatus } from "../../../src/utils/locationStatus.js";
import { getFridayTime, getSaturdayTime } from "../../../test/support/time.js";
import { createPositionNear } from "../../fakes/fakeDevice.js";

const BAR_FIELDS = {
	photoCount: 1,
	directions: "을지로3가역 11번 출구 · 지하 1층",
};
const LONG_BAR_NAME = "을지로 골목 끝 아주 오래된 작은 위스키 도서관";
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

const signInAtBar = async ({ seedGuest, seedBar, callApp, signInAs }) => {
	const [guest, bar] = await Promise.all([seedGuest(), seedBar(BAR_FIELDS)]);
	await callApp("setPosition", createPositionNear(bar, 20));
	await signInAs(guest);
	return { guest, bar };
};

const openReservation = async (phone, { guest, bar }, { time, ...fields }) => {
	const { id } = await phone.seedReservation(guest, bar, fields);
	await phone.setNow(getFridayTime(time));
	await phone.openRoute("ReservationDetail", { reservationId: id });
	return id;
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
	const visit = await signInAtBar(phone);
	const id = await openReservation(phone, visit, {
		time: "22:00",
		status: "completed",
	});
	await phone.seedRecord("reviews", {
		id,
		reservationId: id,
		userId: visit.guest.id,
		barId: visit.bar.id,
		rating: 5,
		text: "혼자 가도 전혀 어색하지 않아요. 또 갈게요.",
		createdAt: getFridayTime("22:00"),
	});
	await phone.page.getByText("Your review").waitFor();
	await phone.captureScreen("reservation/completed-reviewed");
};

export const captureCancellationSheets = async (phone) => {
	await openReservation(phone, await signInAtBar(phone), {
		time: "19:20",
		status: "confirmed",
	});
	await phone.page.getByRole("button", { name: "Cancel" }).click();
	await phone.captureScreen("reservation/cancel-sheet");

	await phone.setNow(getFridayTime("19:40"));
	await phone.page.getByText("Ask the bar to cancel?").waitFor();
	await phone.captureScreen("reservation/cancellation-request-sheet");
};

export const captureCheckIn = async (phone) => {
	const { callApp, setNow, waitUntilLoaded, captureScreen } = phone;
	const visit = await signInAtBar(phone);
	await openReservation(phone, visit, { time: "19:51", status: "confirmed" });

	const captureLocation = async (name, method, value) => {
		await callApp(method, value);
		await setNow(getFridayTime("19:51"));
		await waitUntilLoaded();
		await captureScreen(`reservation/check-in-${name}`);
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

	await callApp("setOnline", false);
	await captureScreen("reservation/offline");
};

export const captureReservationLists = async (phone) => {
	const { page, seedReservation, waitUntilLoaded, captureScreen } = phone;
	const { guest, bar } = await signInAtBar(phone);
	const otherBar = await phone.seedBar({ name: LONG_BAR_NAME });
	const captureTabs = async (suffix) => {
		for (const tabName of ["Past", "Upcoming"]) {
			await page.getByRole("tab", { name: tabName }).click();
			await waitUntilLoaded();
			await captureScreen(`reservations/${tabName.toLowerCase()}${suffix}`);
		}
	};
	await phone.openRoute("GuestTabs", { screen: "Reservations" });
	await captureTabs("-empty");

	await seedReservation(guest, bar, { status: "confirmed" });
	await seedReservation(guest, otherBar, {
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
		await seedReservation(guest, index === 1 ? otherBar : bar, {
			status,
			startAt: addMinutes(START_AT, -(index + 3) * DAY_MINUTES),
		});
	}
	await captureTabs("");
	await phone.callApp("setOnline", false);
	await captureScreen("reservations/offline");
};

export const captureNotifications = async (phone) => {
	const now = getFridayTime("19:12");
	const guest = await phone.seedGuest({
		notificationsReadAt: addMinutes(now, -200),
	});
	await phone.setNow(now);
	await phone.signInAs(guest, "Notifications");
	await phone.captureScreen("notifications/empty");

	const types = [
		NotificationType.FREE_CANCELLATION_ENDING,
		NotificationType.RESERVATION_CONFIRMED,
		NotificationType.SEAT_FREED,
		NotificationType.RESERVATION_EXPIRED,
		NotificationType.ORDER_REFUNDED,
	];
	for (const [index, type] of types.entries()) {
		await phone.seedRecord("notifications", {
			id: type,
			userId: guest.id,
			type,
			params: {
				barName: "달빛한잔",
				startAtMs: START_AT.getTime(),
				totalKrw: 12_000,
			},
			createdAt: addMinutes(now, -12 - 120 * index ** 2),
		});
	}
	await phone.page.getByText("Your order was refunded").waitFor();
	await phone.captureScreen("notifications/list");
};

export const captureLoadingStates = async (phone) => {
	await phone.signInAs(await phone.seedGuest());
	await phone.callApp("stallQueries");
	await phone.callApp("reloadQueries", ["reservations"]);
	await phone.captureLoadingAndError("reservations/list", "GuestTabs", {
		screen: "Reservations",
	});
	await phone.captureLoadingAndError(
		"reservation/detail",
		"ReservationDetail",
		{ reservationId: "stalled" },
	);
	await phone.captureLoadingAndError("notifications/list", "Notifications");
};
