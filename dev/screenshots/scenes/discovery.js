import {
	getPositionNearStation,
	seedBarsNearStations,
	seedWishlistEntry,
} from "../../../test/support/discoverySeeds.js";
import { FRIDAY, getFridayTime } from "../../../test/support/time.js";
import { buildDailyHours } from "../../seed/builders.js";
import { pressButton } from "../interactions.js";

const BAR_SPECS = [
	{ name: "달빛한잔", ratingSum: 48 },
	{
		name: "바 모퉁이",
		foodType: "western",
		mood: "social",
		priceBand: 42_000,
		openingHours: buildDailyHours("20:00", "03:00"),
	},
	{
		name: "느린밤",
		foodType: "korean",
		openingHours: buildDailyHours("21:00", "04:00"),
	},
	{
		name: "을지로 골목 끝 파란 대문 집 이층 심야 사케 연구소",
		priceBand: 120_000,
		isAcceptingRequests: false,
	},
	{
		name: "낮달",
		foodType: "asian",
		priceBand: 9000,
		openingHours: buildDailyHours("11:00", "18:00"),
	},
	{ name: "쉼표", photoCount: 0, reviewCount: 0, closedDates: [FRIDAY] },
].map((fields, index) => ({
	distanceMeters: 120 + index * 220,
	photoCount: 1,
	ratingSum: 46,
	reviewCount: 10,
	...fields,
}));

const openHome = async (phone) => {
	const guest = await phone.seedGuest();
	const bars = await seedBarsNearStations(phone, BAR_SPECS);
	await phone.setNow(getFridayTime("19:12"));
	await phone.signInAs(guest);
	return { guest, bars };
};

const scrollBarList = (page, scrollTop) =>
	page
		.getByTestId("bar-list")
		.last()
		.evaluate((list, offset) => {
			list.scrollTop = offset;
		}, scrollTop);

const captureCatalogStates = async ({ callApp, captureScreen }, name) => {
	await callApp("stallQueries");
	await callApp("reloadQueries", ["catalog"]);
	await captureScreen(`discovery/${name}-loading`);
	await callApp("failStalledQueries");
	await captureScreen(`discovery/${name}-error`);
};

export const captureHome = async (phone) => {
	const { page, callApp, captureScreen } = phone;
	const { guest, bars } = await openHome(phone);
	await seedWishlistEntry(phone, guest, bars[1].id);
	await captureScreen("discovery/home");

	await scrollBarList(page, 5000);
	await captureScreen("discovery/home-end");
	await scrollBarList(page, 0);

	await phone.seedReservation(guest, bars[0], { status: "confirmed" });
	await phone.waitUntilLoaded();
	await captureScreen("discovery/home-reservation");

	await callApp("setOnline", false);
	await captureScreen("discovery/home-offline");
};

export const captureHomeWithoutBars = async (phone) => {
	const { page, captureScreen } = phone;
	await phone.signInAs(await phone.seedGuest());
	await pressButton(page, "Japanese");
	await pressButton(page, "Quiet");
	await captureScreen("discovery/home-empty");

	await pressButton(page, "Widen to 5km");
	await scrollBarList(page, 5000);
	await captureScreen("discovery/home-empty-at-5km");

	await captureCatalogStates(phone, "home");
};

export const captureStationPicker = async (phone) => {
	const { page, callApp, captureScreen } = phone;
	await phone.signInAs(await phone.seedGuest(), "StationPicker");
	await captureScreen("discovery/stations-location-denied");

	await page.getByLabel("Search stations").fill("판교");
	await captureScreen("discovery/stations-empty");

	await page.getByLabel("Search stations").fill("ㄷㄷㅁ");
	await captureScreen("discovery/stations-matches");

	await pressButton(page, "Dongdaemun History");
	await captureScreen("discovery/home-long-station-name");

	await callApp("setPosition", getPositionNearStation("hapjeong", 180));
	await pressButton(page, "change station");
	await pressButton(page, "Find stations near me");
	await captureScreen("discovery/stations");

	await captureCatalogStates(phone, "stations");
};

export const captureSearch = async (phone) => {
	const { page, captureScreen } = phone;
	const captureQuery = async (name, text) => {
		await page.getByRole("textbox", { name: "AI search" }).fill(text);
		await phone.waitUntilLoaded();
		await captureScreen(`discovery/search-${name}`);
	};
	await openHome(phone);
	await phone.openRoute("Search");

	await captureQuery("examples", "");
	await captureQuery("names", "달빛한쟌");
	await captureQuery("empty", "동대문역사문화공원 만원대 양꼬치");
	await captureQuery("too-long", "혼술 ".repeat(70));
	await captureQuery("results", "을지로 3만원 이하 이자카야");
	await captureCatalogStates(phone, "search");
};

export const captureWishlist = async (phone) => {
	const { callApp, captureScreen } = phone;
	const { guest, bars } = await openHome(phone);
	await phone.openRoute("GuestTabs", { screen: "Wishlist" });
	await captureScreen("discovery/wishlist-empty");

	for (const barId of ["unlisted", bars[3].id, bars[1].id, bars[0].id]) {
		await seedWishlistEntry(phone, guest, barId);
	}
	await phone.waitUntilLoaded();
	await captureScreen("discovery/wishlist");

	await callApp("setOnline", false);
	await captureScreen("discovery/wishlist-offline");
	await callApp("setOnline", true);
	await phone.waitUntilLoaded();

	await captureCatalogStates(phone, "wishlist");
};
