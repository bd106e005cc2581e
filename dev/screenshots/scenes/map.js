import { createPositionNear } from "../../fakes/fakeDevice.js";

const STATION = { lat: 37.5663, lng: 126.9917 };
const NEARBY_BARS = [
	{ name: "바 모퉁이", foodType: "western", lat: 37.5738, lng: 126.9898 },
	{ name: "느린밤", foodType: "korean", lat: 37.5701, lng: 127.0005 },
	{ name: "사이공 반달", foodType: "asian", lat: 37.5598, lng: 126.9992 },
	{ name: "Bar Slow", foodType: "other", lat: 37.5688, lng: 126.9802 },
	{ name: "골목포차", foodType: "korean", lat: 37.5614, lng: 126.9835 },
	{ name: "명동 와인실", foodType: "western", lat: 37.5622, lng: 126.9848 },
	{ name: "혼술상회", foodType: "japanese", lat: 37.5605, lng: 126.9826 },
];

const waitUntilDrawn = async ({ page, waitUntilLoaded }) => {
	await waitUntilLoaded();
	await page.locator('[data-testid="map-view"][aria-busy="false"]').waitFor();
};

const openMap = async (phone) => {
	await phone.signInAs(await phone.seedGuest(), "Map");
	await waitUntilDrawn(phone);
};

// The map opens centred on the station, so a press in its middle finds a bar there.
const pressMapCenter = ({ page }) => page.getByTestId("map-view").click();

export const captureMap = async (phone) => {
	const { page, callApp, seedBar, captureScreen } = phone;
	await seedBar({ ...STATION, photoCount: 1, ratingSum: 48, reviewCount: 10 });
	for (const bar of NEARBY_BARS) await seedBar(bar);
	await callApp(
		"setPosition",
		createPositionNear({ lat: 37.5668, lng: 126.9876 }),
	);
	await openMap(phone);
	await captureScreen("map/pins");

	await pressMapCenter(phone);
	await captureScreen("map/preview");

	await callApp("setOnline", false);
	await captureScreen("map/offline");
	await callApp("setOnline", true);

	await page.getByRole("button", { name: "Within 1.5km" }).click();
	await page.getByRole("button", { name: "Within 500m" }).click();
	await waitUntilDrawn(phone);
	await captureScreen("map/smallest-radius");
};

export const captureMapDragged = async (phone) => {
	const { page, seedBar, captureScreen } = phone;
	for (const bar of NEARBY_BARS) await seedBar(bar);
	await openMap(phone);
	await page.getByRole("button", { name: "Within 1.5km" }).click();
	await page.getByRole("button", { name: "Within 5km" }).click();
	await waitUntilDrawn(phone);
	await captureScreen("map/largest-radius");

	await page.mouse.move(60, 420);
	await page.mouse.down();
	await page.mouse.move(240, 390, { steps: 20 });
	await page.mouse.up();
	await waitUntilDrawn(phone);
	await captureScreen("map/dragged");
};

export const captureMapBuilding = async (phone) => {
	for (const floor of ["지하", "옥상"]) {
		await phone.seedBar({
			...STATION,
			name: `을지로 인쇄골목 끝 오래된 건물 ${floor}의 작은 위스키 바`,
		});
	}
	await openMap(phone);
	await pressMapCenter(phone);
	await phone.captureScreen("map/one-building");
};

export const captureMapEmpty = async (phone) => {
	await openMap(phone);
	await phone.captureScreen("map/empty");

	await phone.page.getByRole("button", { name: "Go to my location" }).click();
	await phone.captureScreen("map/location-denied");
};

export const captureMapLoading = async (phone) => {
	await phone.signInAs(await phone.seedGuest());
	await phone.callApp("stallQueries");
	await phone.callApp("reloadQueries", ["catalog"]);
	await phone.captureLoadingAndError("map/map", "Map");
};
