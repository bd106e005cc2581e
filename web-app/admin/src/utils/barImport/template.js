import { Language } from "@hanjari/functions/domain/enums";
import { COLUMNS, HEADERS_BY_COLUMN } from "./columns.js";

const ENGLISH_EXAMPLE = {
	name: "Example Bar",
	foodType: "Japanese",
	address: "100 Eulji-ro, Jung-gu, Seoul",
	lat: 37.5657,
	lng: 126.9912,
	priceBand: 30_000,
	seats: 8,
	opens: "18:00",
	closes: "02:00",
	closedWeekdays: "Sun,Mon",
	phone: "02-000-0000",
};

const EXAMPLE_BY_LANGUAGE = {
	[Language.ENGLISH]: ENGLISH_EXAMPLE,
	[Language.KOREAN]: {
		...ENGLISH_EXAMPLE,
		name: "예시 바",
		foodType: "일식",
		address: "서울 중구 을지로 100",
		closedWeekdays: "일,월",
	},
};

export const getColumnHeader = (column, language) =>
	language === Language.KOREAN ? HEADERS_BY_COLUMN[column][0] : column;

export const getTemplateRows = (language) => [
	COLUMNS.map((column) => getColumnHeader(column, language)),
	COLUMNS.map((column) => EXAMPLE_BY_LANGUAGE[language][column]),
];
