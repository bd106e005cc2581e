import { range, sumBy } from "es-toolkit";
import stations from "../../data/stations.json" with { type: "json" };
import { Mood } from "../../functions/domain/enums.js";
import { maskName } from "../../functions/domain/reviews.js";
import { addMinutes, DAY_MINUTES } from "../../functions/domain/seoulTime.js";
import { findNearestStation } from "../../functions/domain/stations.js";
import { createRandom } from "../random.js";
import { buildBar, buildDailyHours, buildMenuItem } from "./builders.js";
import content from "./content.json" with { type: "json" };
import { seedBarPhotos } from "./photos.js";
import { addBar, addRecord } from "./seedWriter.js";

/** The demo owner's bar never closes, so a visit can be walked at any hour. */
export const TOUR_BAR_NAME = "달빛한잔";
const PHOTOLESS_BAR_NAME = "공구상회";
const SOLD_OUT_ITEM_NAME = "고등어 봉초밥";

const TOUR_BAR_FIELDS = {
	lat: 37.5655,
	lng: 126.9912,
	openingHours: buildDailyHours("06:00", "06:00"),
	seats: 8,
	counterSeatCount: 8,
	priceBand: 28_000,
	mood: Mood.QUIET,
};

const closeOnWeekday = (closedWeekday, openingHours) =>
	openingHours.filter(({ weekday }) => weekday !== closedWeekday);

export const DEMO_SCHEDULES = [
	buildDailyHours("18:00", "02:00"),
	buildDailyHours("17:00", "00:00"),
	buildDailyHours("12:00", "22:00"),
	closeOnWeekday(0, buildDailyHours("18:00", "01:00")),
	closeOnWeekday(1, buildDailyHours("19:00", "04:00")),
	closeOnWeekday(2, buildDailyHours("14:00", "23:30")),
];

const buildDemoBar = ({ name, foodType, stationName, street }, index) => {
	const random = createRandom(name);
	const station = stations.find((candidate) => candidate.name === stationName);
	const bearing = random.getFloat(0, 2 * Math.PI);
	const offsetDegrees = random.getFloat(0.0013, 0.004);
	const seats = random.getInteger(6, 14);

	const bar = buildBar({
		id: `demo-bar-${index}`,
		name,
		foodType,
		description: content.descriptions[foodType],
		address: `서울 ${street} ${random.getInteger(3, 120)}`,
		directions: `${random.getInteger(1, 4)}번 출구 · ${random.pickItem(["지하 1층", "1층", "2층"])}`,
		phone: `02-000-${random.getInteger(1000, 9999)}`,
		lat: station.lat + offsetDegrees * Math.cos(bearing),
		lng: station.lng + offsetDegrees * Math.sin(bearing),
		priceBand: random.getInteger(15, 48) * 1000,
		openingHours: DEMO_SCHEDULES[index % DEMO_SCHEDULES.length],
		seats,
		counterSeatCount: seats - random.pickItem([0, 0, 2]),
		mood: random.pickItem(Object.values(Mood)),
		coverChargeKrw: random.pickItem([0, 0, 0, 3000, 5000]),
		...(name === TOUR_BAR_NAME && TOUR_BAR_FIELDS),
	});
	return { ...bar, nearestStationId: findNearestStation(stations, bar).id };
};

const addMenu = (seed, bar) =>
	content.menus[bar.foodType].map(
		([name, priceKrw, category, illustration], order) =>
			addRecord(
				seed,
				"menuItems",
				buildMenuItem(bar, {
					name,
					priceKrw,
					category,
					illustration,
					order,
					available: name !== SOLD_OUT_ITEM_NAME,
				}),
			),
	);

const addPublicReviews = (seed, bar) => {
	const random = createRandom(`${bar.name}-reviews`);
	const firstIndex = random.getInteger(0, content.reviews.length);
	return range(random.getInteger(3, content.reviews.length)).map((index) =>
		addRecord(seed, "publicReviews", {
			...content.reviews[(firstIndex + index) % content.reviews.length],
			barId: bar.id,
			authorName: maskName(random.pickItem(content.guestNames)),
			createdAt: addMinutes(seed.now, -random.getInteger(1, 90) * DAY_MINUTES),
		}),
	);
};

const addDemoBar = async (seed, draft) => {
	const reviews = addPublicReviews(seed, draft);
	const bar = addBar(seed, {
		...draft,
		photos: await seedBarPhotos(
			seed.firestore,
			draft,
			draft.name === PHOTOLESS_BAR_NAME ? 0 : 3,
		),
		ratingSum: sumBy(reviews, ({ rating }) => rating),
		reviewCount: reviews.length,
	});
	return {
		...bar,
		menuItems: addMenu(seed, bar).filter(({ available }) => available),
	};
};

/** Resolves to the bars, each with its available `menuItems`. */
export const addDemoBars = (seed) => {
	const entries = content.neighborhoods.flatMap(({ bars, ...neighborhood }) =>
		Object.entries(bars).flatMap(([foodType, names]) =>
			names.map((name) => ({ name, foodType, ...neighborhood })),
		),
	);
	return Promise.all(
		entries.map(buildDemoBar).map((draft) => addDemoBar(seed, draft)),
	);
};
