import { memoize, sortBy } from "es-toolkit";
import { toJamo, toSearchKey } from "./search/spelling.js";
import { parseSearchQuery } from "./searchQuery.js";

// getChoseong of es-hangul would drop the digit of 종로3가.
const toInitials = (key) =>
	key.replace(/[가-힣]/g, (syllable) => toJamo(syllable)[0]);

const listSpellings = (names) =>
	names
		.map(toSearchKey)
		.flatMap((key) => [
			toJamo(key),
			toInitials(key),
			toInitials(key).replace(/\d/g, ""),
		]);

const getStationIndex = memoize(
	(stations) =>
		sortBy(stations, [({ name }) => name.length]).map((station) => ({
			station,
			nameSpellings: listSpellings([
				station.name,
				`${station.name}역`,
				station.nameEn,
				`${station.nameEn} station`,
			]),
			aliasSpellings: listSpellings(station.aliases),
		})),
	{ cache: new WeakMap() },
);

/** Returns 0 for the best kind of match, and -1 for none. */
const getMatchRank = ({ nameSpellings, aliasSpellings }, spelling) =>
	[
		nameSpellings.includes(spelling),
		aliasSpellings.includes(spelling),
		nameSpellings.some((name) => name.startsWith(spelling)),
		aliasSpellings.some((alias) => alias.startsWith(spelling)),
		spelling.length > 2 &&
			nameSpellings.some((name) => name.includes(spelling)),
	].indexOf(true);

/**
 * Returns the stations whose Korean name, English name, nickname or initial
 * consonants match `text`, best first. With no match, it allows for a typo.
 */
export const searchStations = (text, stations) => {
	const spelling = toJamo(toSearchKey(text));
	if (spelling === "") return [];

	const matches = getStationIndex(stations)
		.map((entry) => ({
			station: entry.station,
			rank: getMatchRank(entry, spelling),
		}))
		.filter(({ rank }) => rank >= 0);
	if (matches.length > 0)
		return sortBy(matches, ["rank"]).map(({ station }) => station);

	const { stationId } = parseSearchQuery(`${text} station`, stations);
	return stations.filter(({ id }) => id === stationId);
};
