import {
	addMinutes,
	DAY_MINUTES,
} from "../../../functions/domain/seoulTime.js";
import { getFridayTime } from "../../../test/support/time.js";
import { buildDailyHours } from "../../seed/builders.js";

const NOW = getFridayTime("19:12");
const START_AT = getFridayTime("20:30");

const BAR_FIELDS = {
	photoCount: 4,
	description:
		"여덟 자리 카운터만 있는 작은 이자카야예요. 사케와 하이볼을 한 잔씩 내어 드려요.",
	directions: "을지로3가역 11번 출구 · 지하 1층",
	openingHours: buildDailyHours("18:00", "02:00").slice(1),
	closedDates: ["2027-01-20"],
	coverChargeKrw: 3000,
	ratingSum: 605,
	reviewCount: 126,
};
const MENU_ITEMS = [
	{},
	{ name: "오늘의 사케 한 잔", priceKrw: 12_000, illustration: "sake" },
	{
		name: "모둠꼬치 4종",
		priceKrw: 16_000,
		category: "food",
		illustration: "skewer",
	},
	{
		name: "고등어 봉초밥",
		priceKrw: 18_000,
		category: "food",
		illustration: "sushi",
		available: false,
	},
];
const REVIEWS = [
	{
		authorName: "이**",
		rating: 5,
		text: "혼자 가도 전혀 어색하지 않아요. 책 읽으면서 두 잔 마시고 왔어요.",
		reply: "편하게 머무셨다니 기뻐요. 또 들러 주세요.",
	},
	{
		authorName: "박**",
		rating: 4,
		text: "1인분 꼬치가 있어서 좋았어요.",
		reply: null,
	},
	{
		authorName: null,
		rating: 5,
		text: "퇴근길에 조용히 한잔하기 좋아요.",
		reply: null,
	},
];

const openBar = async ({ setNow, signInAs }, guest, bar) => {
	await setNow(NOW);
	await signInAs(guest, "BarDetail", {
		barId: bar.id,
		startAtMs: START_AT.getTime(),
	});
};

const captureTab = async (
	{ page, waitUntilLoaded, captureScreen },
	tabName,
	name,
) => {
	await page.getByRole("tab", { name: tabName }).last().click();
	await waitUntilLoaded();
	await captureScreen(`bar-detail/${name}`);
};

export const captureBarDetail = async (phone) => {
	const bar = await phone.seedBar(BAR_FIELDS);
	for (const [order, fields] of MENU_ITEMS.entries())
		await phone.seedMenuItem(bar, { order, ...fields });
	for (const [index, fields] of REVIEWS.entries()) {
		await phone.seedRecord("publicReviews", {
			id: `review-${index}`,
			barId: bar.id,
			createdAt: addMinutes(NOW, -(index + 1) * DAY_MINUTES),
			...fields,
		});
	}
	await openBar(phone, await phone.seedGuest(), bar);
	await phone.captureScreen("bar-detail/top");

	await captureTab(phone, "Reserve", "reserve");
	await captureTab(phone, "Menu", "menu");
	await captureTab(phone, "Reviews", "reviews");
	await captureTab(phone, "Info", "info");
	await phone.page
		.getByRole("button", { name: "Directions" })
		.scrollIntoViewIfNeeded();
	await phone.captureScreen("bar-detail/info-location");
};

export const captureSparseBar = async (phone) => {
	const bar = await phone.seedBar({
		name: "을지로 골목 끝 아주 오래된 작은 위스키 도서관",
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
	await phone.callApp("setOnline", false);
	await phone.captureScreen("bar-detail/offline");
	await phone.callApp("setOnline", true);

	await phone.openRoute("BarDetail", { barId: "unpublished" });
	await phone.captureScreen("bar-detail/unpublished");
	await phone.captureLoadingAndError("bar-detail/bar", "BarDetail", {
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
	await captureTab(phone, "Reserve", "paused");

	await phone.updateRecord(`bars/${bar.id}`, { isAcceptingRequests: true });
	await phone.updateRecord(`users/${guest.id}`, {
		noShowCount: 3,
		suspendedUntil: addMinutes(NOW, 7 * DAY_MINUTES),
	});
	await captureTab(phone, "Reserve", "suspended");
};

export const captureSeatAlerts = async (phone) => {
	const { page, callApp, openRoute, captureScreen } = phone;
	const bar = await phone.seedBar({ ...BAR_FIELDS, seats: 2 });
	await phone.seedReservation(await phone.seedGuest(), bar, {
		status: "confirmed",
		partySize: 2,
	});
	await openBar(phone, await phone.seedGuest(), bar);
	await captureTab(phone, "Reserve", "full");

	await page.getByRole("button", { name: "Alert me" }).click();
	await page.getByText("Remove seat alert").waitFor();
	await callApp("hideToast");
	await captureScreen("bar-detail/seat-alert-set");

	await openRoute("SeatAlerts");
	await captureScreen("seat-alerts/list");
	await page.getByRole("button", { name: "Remove the alert" }).click();
	await page.getByText("No seat alerts").waitFor();
	await captureScreen("seat-alerts/empty");
};

export const captureSeatAlertsLoading = async (phone) => {
	await phone.signInAs(await phone.seedGuest());
	await phone.captureLoadingAndError("seat-alerts/list", "SeatAlerts");
};
