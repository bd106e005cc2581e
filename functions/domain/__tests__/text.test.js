import { countCharacters, normalizeText } from "../text.js";

test("counts decomposed Hangul as syllables", () => {
	expect(countCharacters("한자리".normalize("NFD"))).toBe(3);
});

test("counts an astral character once", () => {
	expect(countCharacters("\u{1F376}")).toBe(1);
});

test.each([
	["spaces", " "],
	["Hangul fillers", "\u3164"],
	["zero-width spaces", "\u200B"],
	["joiners", "\u200D"],
	["direction marks", "\u200E"],
	["soft hyphens", "\u00AD"],
	["variation selectors", "\uFE0F"],
])("counts ten %s as no text", (_, character) => {
	expect(countCharacters(character.repeat(10))).toBe(0);
});

test("keeps the joiner and variation selector of an emoji", () => {
	const burningHeart = "\u2764\uFE0F\u200D\u{1F525}";

	expect(normalizeText(burningHeart)).toBe(burningHeart);
});
