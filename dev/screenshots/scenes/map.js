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

const openMap = async (phone) => {
	await phone.signInAs(await phone.seedGuest(), "Map");
};

/** Drags the map's centre out of the search area. */
const dragMap = async ({ page }) => {
	await page.mouse.move(40, 420);
	await page.mouse.down();
	await page.mouse.move(260, 390, { steps: 5 });
	await page.mouse.up();
};

// The map opens centred on the station, so a press in its middle finds a bar there.
const pressMapCenter = (phone) => phone.page.getByTestId("map-view").click();

export const captureMap = async (phone) => {
	await phone.seedBar({
		...STATION,
		photoCount: 1,
		ratingSum: 48,
		reviewCount: 10,
	});
	for (const bar of NEARBY_BARS) await phone.seedBar(bar);
	await phone.callApp(
		"setPosition",
		createPositionNear({ lat: 37.5668, lng: 126.9876 }),
	);
	await openMap(phone);
	await phone.captureScreen("map/pins");

	await pressMapCenter(phone);
	await phone.captureScreen("map/preview");

	await phone.captureOffline("map/offline");

	await phone.pressButton("Within 1.5km");
	await phone.pressButton("Within 500m");
	await phone.captureScreen("map/smallest-radius");
};

export const captureMapDragged = async (phone) => {
	for (const bar of NEARBY_BARS) await phone.seedBar(bar);
	await openMap(phone);
	await phone.pressButton("Within 1.5km");
	await phone.pressButton("Within 5km");
	await phone.captureScreen("map/largest-radius");

	// A new window width frames the search area again.
	await phone.captureScreen("map/dragged", {
		restoreState: () => dragMap(phone),
	});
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

	await phone.pressButton("Go to my location");
	await phone.waitForText("Open Settings");
	await phone.captureScreen("map/location-denied");
};

export const captureMapLoading = async (phone) => {
	await openMap(phone);
	await phone.captureReload("map/map", ["catalog"]);
};
