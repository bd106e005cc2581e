// Colours that are the same in both themes: on photos, and on the sign-in screen.
const FIXED_COLORS = {
	star: "#F5A623",
	brandBackground: "#0A0A3C",
	onBrand: "#FFFFFF",
	onBrandVariant: "#C5C7E8",
	scrim: "rgba(6, 6, 20, 0.6)",
	onScrim: "#FFFFFF",
	transparent: "transparent",
};

export const LIGHT_COLORS = {
	...FIXED_COLORS,
	primary: "#10107A",
	onPrimary: "#FFFFFF",
	primaryContainer: "#E9EAFB",
	accent: "#FF6C44",
	background: "#F2F3F6",
	surface: "#FFFFFF",
	surfaceVariant: "#F2F3F6",
	raisedSurface: "#FFFFFF",
	onSurface: "#1B1C2E",
	onSurfaceVariant: "#686B82",
	inverseSurface: "#1B1C2E",
	onInverseSurface: "#FFFFFF",
	border: "#E2E4EC",
	outline: "#8D90A5",
	shadow: "rgba(16, 16, 60, 0.07)",
	success: "#0B7040",
	successContainer: "#E3F6EC",
	warning: "#8A5200",
	warningContainer: "#FFF4E0",
	error: "#C2391A",
	errorContainer: "#FFECE6",
};

export const DARK_COLORS = {
	...FIXED_COLORS,
	primary: "#A9AEFF",
	onPrimary: "#0A0A3C",
	primaryContainer: "#26285A",
	accent: "#FF8A66",
	background: "#0C0D1C",
	surface: "#181A2E",
	surfaceVariant: "#23263D",
	raisedSurface: "#383C5E",
	onSurface: "#F1F2F8",
	onSurfaceVariant: "#A3A6BD",
	inverseSurface: "#F1F2F8",
	onInverseSurface: "#1B1C2E",
	border: "#2B2E47",
	outline: "#6E7290",
	shadow: "rgba(0, 0, 0, 0.35)",
	success: "#6FDCA4",
	successContainer: "#123524",
	warning: "#FFC46B",
	warningContainer: "#3A2A0E",
	error: "#FF9C85",
	errorContainer: "#431A12",
};

/** The colour tokens of a badge or a notice. */
export const TONES = {
	neutral: { foreground: "onSurfaceVariant", background: "surfaceVariant" },
	primary: { foreground: "primary", background: "primaryContainer" },
	success: { foreground: "success", background: "successContainer" },
	warning: { foreground: "warning", background: "warningContainer" },
	error: { foreground: "error", background: "errorContainer" },
};

/** Each provider's brand guidelines prescribe its button. */
export const PROVIDER_COLORS = {
	kakao: { background: "#FEE500", border: "#FEE500", foreground: "#191600" },
	google: { background: "#FFFFFF", border: "#FFFFFF", foreground: "#1F1F1F" },
	apple: { background: "#000000", border: "#4A4A63", foreground: "#FFFFFF" },
};
