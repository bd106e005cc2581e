import { DARK_COLORS, LIGHT_COLORS, TONES } from "../colors";

// The formulas are those of WCAG 2.
const getLuminance = (hexColor) => {
	const [red, green, blue] = hexColor.match(/\w\w/g).map((hexPair) => {
		const channel = parseInt(hexPair, 16) / 255;
		return channel <= 0.04045
			? channel / 12.92
			: ((channel + 0.055) / 1.055) ** 2.4;
	});
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = (...hexColors) => {
	const luminances = hexColors.map(getLuminance);
	return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const TEXT_PAIRS = [
	...Object.values(TONES),
	{ foreground: "onPrimary", background: "primary" },
	{ foreground: "onSurfaceVariant", background: "background" },
	{ foreground: "onSurfaceVariant", background: "surface" },
	{ foreground: "error", background: "surface" },
	{ foreground: "onBrandVariant", background: "brandBackground" },
];

test.each([
	["light", LIGHT_COLORS],
	["dark", DARK_COLORS],
])("gives text a contrast of at least 4.5 in the %s theme", (_, colors) => {
	const lowContrastPairs = TEXT_PAIRS.filter(
		({ foreground, background }) =>
			getContrastRatio(colors[foreground], colors[background]) < 4.5,
	);

	expect(lowContrastPairs).toEqual([]);
});
