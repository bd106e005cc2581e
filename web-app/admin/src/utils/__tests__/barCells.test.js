import { difference, range } from "es-toolkit";
import { parseBarSheet } from "../barImport/barSheet.js";

const VALID_CELLS = {
	name: "달빛한잔",
	foodType: "일식",
	address: "서울 중구 을지로 100",
	lat: 37.5657,
	lng: 126.9912,
	priceBand: 30_000,
	seats: 8,
	opens: "18:00",
	closes: "02:00",
};

const parseRow = (changes) => {
	const cells = { ...VALID_CELLS, ...changes };
	return parseBarSheet([Object.keys(cells), Object.values(cells)]);
};

test.each([
	["name", 1984, "1984"],
	["foodType", "JAPANESE", "japanese"],
	["lat", "37,5657", 37.5657],
	["seats", "12석", 12],
	["priceBand", "₩30,000", 30_000],
	["priceBand", "３００００ 원", 30_000],
	["priceBand", "3만 5천원", 35_000],
	["priceBand", "2.5만", 25_000],
	["phone", "1588-0000", "1588-0000"],
])("reads %s=%j", (column, cell, expected) => {
	expect(parseRow({ [column]: cell }).bars).toMatchObject([
		{ [column]: expected },
	]);
});

test.each([
	["opens", "6:00 PM", "18:00"],
	["opens", "6 p.m.", "18:00"],
	["opens", "오후 6시 반", "18:30"],
	["opens", "18:00:00", "18:00"],
	["opens", "1800", "18:00"],
	["opens", "06:00", "06:00"],
	["opens", "오후 12:00", "12:00"],
	["opens", new Date("1899-12-30T18:30:00Z"), "18:30"],
	["opens", 0.75, "18:00"],
	["closes", "2:00", "02:00"],
	["closes", "24:00", "00:00"],
	["closes", "12 AM", "00:00"],
	["closes", "자정", "00:00"],
	["closes", "밤 11시", "23:00"],
	["closes", "밤 12시", "00:00"],
	["closes", "저녁 12시", "00:00"],
	["closes", "익일 새벽 2시", "02:00"],
	["closes", 26 / 24, "02:00"],
])("reads the time %s=%j", (column, cell, expected) => {
	const [bar] = parseRow({ [column]: cell }).bars;

	expect(bar.openingHours[0][column]).toBe(expected);
});

test.each([
	["연중무휴", []],
	["매주 일요일, 월요일", [0, 1]],
	["토일", [0, 6]],
	["토~월", [0, 1, 6]],
	["Sun / Tuesdays", [0, 2]],
	["Mon - Wed", [1, 2, 3]],
])("reads closedWeekdays=%j", (closedWeekdays, expected) => {
	const [bar] = parseRow({ closedWeekdays }).bars;

	const openWeekdays = bar.openingHours.map(({ weekday }) => weekday);
	expect(difference(range(7), openWeekdays)).toEqual(expected);
});

test.each([
	["name", "", "required"],
	["name", "가".repeat(61), "maxLength"],
	["address", "을지로\0", "corruptText"],
	["lat", "3.76E+01", "number"],
	["lat", "3.75657", "min"],
	["seats", "8.5", "integer"],
	["seats", "8~10", "number"],
	["priceBand", "30.000", "price"],
	["priceBand", "3만원대", "price"],
	["priceBand", "3", "min"],
	["opens", "6:00", "ambiguousTime"],
	["opens", "25:00", "time"],
	["opens", "오전 18:00", "time"],
	["opens", new Date("2027-01-15T00:00:00Z"), "time"],
	["closes", "11시", "ambiguousTime"],
	["closes", "12:00", "ambiguousTime"],
	["closes", "익일 19:00", "over24Hours"],
	["closes", 1.3, "time"],
	["closes", 1, "time"],
	["closedWeekdays", "1", "closedWeekdays"],
	["closedWeekdays", "둘째 일요일", "closedWeekdays"],
	["closedWeekdays", "공휴일", "closedWeekdays"],
	["closedWeekdays", "월~일", "weekdays"],
	["phone", 1_012_345_678, "phone"],
])("refuses %s=%j", (column, cell, rule) => {
	expect(parseRow({ [column]: cell })).toMatchObject({
		bars: [],
		errors: [{ row: 2, column, rule }],
	});
});
