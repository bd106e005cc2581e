import { readdirSync, readFileSync } from "node:fs";
import {
	MENU_ILLUSTRATIONS,
	ReservationStatus,
} from "@hanjari/functions/domain/enums";
import { difference, flattenObject, uniq } from "es-toolkit";
import { ImportRule } from "../../utils/barImport/importErrors.js";
import en from "../en.json";
import ko from "../ko.json";

const SOURCE_DIRECTORY = "web-app/admin/src";

const listKeys = (locale) =>
	uniq(
		Object.keys(flattenObject(locale)).map((key) =>
			key.replace(/_(one|other)$/, ""),
		),
	);

const sourceText = readdirSync(SOURCE_DIRECTORY, { recursive: true })
	.filter((path) => /\.jsx?$/.test(path) && !path.includes("__tests__"))
	.map((path) => readFileSync(`${SOURCE_DIRECTORY}/${path}`, "utf8"))
	.join("\n");

const listMatches = (pattern) =>
	[...sourceText.matchAll(pattern)].map(([, match]) => match);

const literalKeys = listMatches(/"(\w+\.[\w.]+)"/g).filter(
	(key) => key.split(".")[0] in en,
);

test("has the same strings in both languages", () => {
	expect(listKeys(ko)).toEqual(listKeys(en));
});

test("has every string that the code names", () => {
	expect(difference(literalKeys, listKeys(en))).toEqual([]);
});

test("has no unused string", () => {
	const prefixes = listMatches(/`([\w.]+\.)\$\{/g);

	const unusedKeys = difference(listKeys(en), literalKeys).filter(
		(key) => !prefixes.some((prefix) => key.startsWith(prefix)),
	);

	expect(unusedKeys).toEqual([]);
});

test.each([
	["validation", ImportRule],
	["reservationStatuses", ReservationStatus],
	["illustrations", MENU_ILLUSTRATIONS],
])("has a string under %s for each value", (namespace, enumeration) => {
	expect(
		difference(Object.values(enumeration), Object.keys(en[namespace])),
	).toEqual([]);
});
