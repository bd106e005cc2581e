import { readdirSync, readFileSync } from "node:fs";
import { flattenObject, uniq } from "es-toolkit";
import en from "../en.json";
import ko from "../ko.json";

const listKeys = (locale) =>
	uniq(
		Object.keys(flattenObject(locale)).map((key) =>
			key.replace(/_(zero|one|other)$/, ""),
		),
	).sort();

const sourceText = readdirSync("src", { recursive: true })
	.filter((path) => path.endsWith(".js") && !path.includes("__tests__"))
	.map((path) => readFileSync(`src/${path}`, "utf8"))
	.join("\n");

const listMatches = (pattern) =>
	uniq([...sourceText.matchAll(pattern)].map((match) => match[1]));

test("has the same keys in Korean and English", () => {
	expect(listKeys(ko)).toEqual(listKeys(en));
});

test("has every key that the app names", () => {
	const keys = listKeys(en);

	const missingKeys = listMatches(/\bt\(\s*"([\w.]+)"/g).filter(
		(key) => !keys.includes(key),
	);

	expect(missingKeys).toEqual([]);
});

test("has no key that the app cannot reach", () => {
	const dynamicPrefixes = listMatches(/`([\w.]+\.)\$\{/g);

	const unusedKeys = listKeys(en).filter(
		(key) =>
			!sourceText.includes(`"${key}"`) &&
			!dynamicPrefixes.some((prefix) => key.startsWith(prefix)),
	);

	expect(unusedKeys).toEqual([]);
});
