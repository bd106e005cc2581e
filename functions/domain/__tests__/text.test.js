import { countCharacters } from "../text.js";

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
])("counts ten %s as no text", (_, character) => {
	expect(countCharacters(character.repeat(10))).toBe(0);
});
