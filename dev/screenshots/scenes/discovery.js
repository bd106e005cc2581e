import {
	getPositionNearStation,
	seedBarsNearStations,
	seedWishlistEntry,
} from "../../../test/support/discoverySeeds.js";
import { FRIDAY, getFridayTime } from "../../../test/support/time.js";
import { buildDailyHours } from "../../seed/builders.js";
import { LONG_BAR_NAME } from "../sampleBar.js";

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
		name: LONG_BAR_NAME,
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

const scrollBarList = (phone, scrollTop) =>
	phone.page
		.getByTestId("bar-list")
		.last()
		.evaluate((list, offset) => {
			list.scrollTop = offset;
		}, scrollTop);

export const captureHome = async (phone) => {
	const { guest, bars } = await openHome(phone);
	await seedWishlistEntry(phone, guest, bars[1].id);
	await phone.page.getByLabel("Remove from wishlist").waitFor();
	await phone.captureScreen("discovery/home");

	await scrollBarList(phone, 5000);
	await phone.captureScreen("discovery/home-end");
	await scrollBarList(phone, 0);

	await phone.seedReservation(guest, bars[0], { status: "confirmed" });
	await phone.waitForText("See you in");
	await phone.captureScreen("discovery/home-reservation");

	await phone.captureOffline("discovery/home-offline");
};

// A toast and an option sheet keep the language in which they opened.
export const captureHomeOverlays = async (phone) => {
	await openHome(phone);
	await phone.callApp("setOnline", false);
	await phone.captureScreen("discovery/home-error-toast", {
		restoreState: () =>
			phone.page
				.getByLabel(/Save to wishlist|찜하기/)
				.first()
				.click(),
	});
	await phone.callApp("hideToast");
	await phone.callApp("setOnline", true);

	const openSortSheet = () => phone.pressButton(/Sort by|정렬/);
	const closeSortSheet = async () => {
		await phone.pressButton(/^(Close|닫기)$/);
		await phone.waitUntilStable();
	};
	await openSortSheet();
	await phone.captureScreen("discovery/home-sort-sheet", {
		restoreState: () => closeSortSheet().then(openSortSheet),
	});
	await closeSortSheet();
};

export const captureHomeWithoutBars = async (phone) => {
	await phone.signInAs(await phone.seedGuest());
	await phone.pressButton("Japanese");
	await phone.pressButton("Quiet");
	await phone.captureScreen("discovery/home-empty");

	await phone.pressButton("Widen to 5km");
	await scrollBarList(phone, 5000);
	await phone.captureScreen("discovery/home-empty-at-5km");

	await phone.captureReload("discovery/home", ["catalog"]);
};

export const captureStationPicker = async (phone) => {
	await phone.signInAs(await phone.seedGuest(), "StationPicker");
	await phone.captureScreen("discovery/stations-location-denied");

	await phone.typeText("Search stations", "판교");
	await phone.captureScreen("discovery/stations-empty");

	await phone.typeText("Search stations", "ㄷㄷㅁ");
	await phone.captureScreen("discovery/stations-matches");

	await phone.pressButton("Dongdaemun History");
	await phone.captureScreen("discovery/home-long-station-name");

	await phone.callApp("setPosition", getPositionNearStation("hapjeong", 180));
	await phone.pressButton("change station");
	await phone.pressButton("Find stations near me");
	await phone.captureScreen("discovery/stations");

	await phone.captureReload("discovery/stations", ["catalog"]);
};

export const captureSearch = async (phone) => {
	const captureQuery = async (name, text) => {
		await phone.typeText("AI search", text);
		await phone.captureScreen(`discovery/search-${name}`);
	};
	await openHome(phone);
	await phone.openRoute("Search");

	await captureQuery("examples", "");
	await captureQuery("names", "달빛한쟌");
	await captureQuery("empty", "동대문역사문화공원 만원대 양꼬치");
	await captureQuery("too-long", "혼술 ".repeat(70));
	await captureQuery("results", "을지로 3만원 이하 이자카야");
	await phone.captureOffline("discovery/search-offline");
	await phone.captureReload("discovery/search", ["catalog"]);
};

export const captureWishlist = async (phone) => {
	const { guest, bars } = await openHome(phone);
	await phone.openRoute("GuestTabs", { screen: "Wishlist" });
	await phone.captureScreen("discovery/wishlist-empty");

	for (const barId of ["unlisted", bars[3].id, bars[1].id, bars[0].id]) {
		await seedWishlistEntry(phone, guest, barId);
	}
	await phone.waitForText("Euljiro 3-ga 120m");
	await phone.captureScreen("discovery/wishlist");

	await phone.captureOffline("discovery/wishlist-offline");

	await phone.captureReload("discovery/wishlist", ["catalog"]);
};
