import { romanize } from "es-hangul";
import { difference } from "es-toolkit";
import {
	hasHangul,
	normalizeQuery,
	removeSeparators,
	splitWordList,
} from "./spelling.js";
import { TokenKind } from "./tokens.js";

// Names that are also ordinary words, and count only where a station can stand.
const HOMONYMS = new Set(
	splitWordList(`방학, 중계, 하계, 일원, 남성, 동작, 온수, 방화, 개화, 발산, 청구, 수색, 개봉, 면목, 방이, 구의, 중화, 오금,
		미아, 내방, 명일, 구일, 신정, 증산, 길동, 수유, 이수, 시청, 교대, 신사, 강변, 상수, 회기, 대치, 대화, 정자, 이대, 군자, 약수,
		가산, 국회, 노들, 마들, 상도, 장지, 대방, 대청, 신내, 신길, 구로, 가양, 거여, 자양, 가디, 을입, 을삼, 설입, 한남, mia`),
);

/** Returns the other ways to write a normalized name. */
const listVariants = (name) => [
	name.replace("university", "univ"),
	name.replace("university", "uni"),
	name.replace("national university", "natl univ"),
	name.replace(/wom[ae]ns /, ""),
	name.replace("international", "intl"),
	name.replace("station", "stn"),
	name.replace("&", "and"),
	name.replace(/^(.{2,}\d)(가|-ga)$/, "$1"),
	name.replace(/(\d)-ga$/, "$1가"),
	name.replace(/^(.{2,})(입구|앞)$/, "$1"),
];

const listNames = ({ name, nameEn }) => [name, nameEn].map(normalizeQuery);

const listAliases = ({ aliases }) => aliases.map(normalizeQuery);

const listDerivedNames = (station) => {
	const names = [...listNames(station), ...listAliases(station)];
	// A translated name, such as City Hall, leaves the romanized one to derive.
	const isTranslated = station.nameEn.includes(" ");
	return [
		...difference(names.flatMap(listVariants), names),
		...(isTranslated ? [romanize(station.name)] : []),
	];
};

const createTerms = (station, name) => {
	const key = removeSeparators(name);
	const term = {
		key,
		kind: TokenKind.STATION,
		value: station.id,
		// 종로5 lacks its 가, and must lose to 종로 + 5만원.
		editCount: /\d$/.test(key) ? 1 : 0,
	};
	return [
		{ ...term, isHomonym: HOMONYMS.has(key) },
		...(hasHangul(key) ? [{ ...term, key: `${key}역` }] : []),
	];
};

/** Of two terms with one key, the earlier wins: names, then aliases, then derived names. */
export const listStationTerms = (stations) =>
	[listNames, listAliases, listDerivedNames].flatMap((listStationNames) =>
		stations.flatMap((station) =>
			listStationNames(station).flatMap((name) => createTerms(station, name)),
		),
	);
