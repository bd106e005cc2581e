import { range, round, sumBy, uniq } from "es-toolkit";

// The catalog is the city in nine documents, each `{ json }`: the stations and
// eight shards of bar summaries. This module alone knows their encoding.

const SHARD_COUNT = 8;
const COORDINATE_DECIMALS = 7;

export const STATIONS_DOCUMENT_ID = "stations";
export const SHARD_IDS = range(SHARD_COUNT).map((index) => `bars-${index}`);

export const getShardId = (barId) =>
	SHARD_IDS[
		sumBy([...barId], (character) => character.charCodeAt(0)) % SHARD_COUNT
	];

/** Returns what a card, a map pin and the slot rules need of a bar. */
export const toBarSummary = (bar) => ({
	id: bar.id,
	name: bar.name,
	foodType: bar.foodType,
	lat: round(bar.lat, COORDINATE_DECIMALS),
	lng: round(bar.lng, COORDINATE_DECIMALS),
	nearestStationId: bar.nearestStationId,
	priceBand: bar.priceBand,
	photoId: bar.photos[0] ?? null,
	seats: bar.seats,
	mood: bar.mood,
	isAcceptingRequests: bar.isAcceptingRequests,
	ratingSum: bar.ratingSum,
	reviewCount: bar.reviewCount,
	closedDates: bar.closedDates,
	openingHours: bar.openingHours,
});

const encodeSchedule = (openingHours) =>
	openingHours
		.map(({ weekday, opens, closes }) => `${weekday} ${opens} ${closes}`)
		.join(",");

const decodeSchedule = (schedule) =>
	schedule
		.split(",")
		.filter(Boolean)
		.map((entry) => {
			const [weekday, opens, closes] = entry.split(" ");
			return { weekday: Number(weekday), opens, closes };
		});

/** Stores one array per field, and each distinct weekly schedule once. */
export const encodeShard = (summaries) => {
	const barSchedules = summaries.map((summary) =>
		encodeSchedule(summary.openingHours),
	);
	const schedules = uniq(barSchedules);
	const fieldNames = Object.keys(summaries[0] ?? {}).filter(
		(name) => name !== "openingHours",
	);

	return JSON.stringify({
		schedules,
		scheduleIndexes: barSchedules.map((schedule) =>
			schedules.indexOf(schedule),
		),
		columns: fieldNames.map((name) => ({
			name,
			values: summaries.map((summary) => summary[name]),
		})),
	});
};

export const decodeShard = (json) => {
	const { schedules, scheduleIndexes, columns } = JSON.parse(json);
	const decodedSchedules = schedules.map(decodeSchedule);

	return scheduleIndexes.map((scheduleIndex, rowIndex) => {
		const summary = { openingHours: decodedSchedules[scheduleIndex] };
		for (const { name, values } of columns) summary[name] = values[rowIndex];
		return summary;
	});
};

export const encodeStations = (stations) => JSON.stringify(stations);

export const decodeStations = (json) => JSON.parse(json);
