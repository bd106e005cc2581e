import { memoize } from "es-toolkit";
import { useColorScheme } from "react-native";
import { DARK_COLORS, LIGHT_COLORS } from "./colors";

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24 };

export const RADIUS = { sm: 8, md: 12, lg: 20, full: 999 };

/** The `contentContainerStyle` of a screen's scroll view or list. */
export const SCROLL_CONTENT_STYLE = {
	flexGrow: 1,
	gap: SPACING.md,
	paddingHorizontal: SPACING.gutter,
	paddingTop: SPACING.md,
	paddingBottom: SPACING.xl,
};

export const MIN_TARGET_SIZE = 44;

export const MAX_FONT_SCALE = 1.5;

// Each weight is its own family, because Android ignores fontWeight on a loaded font.
export const FONTS = {
	regular: "Pretendard-Regular",
	semiBold: "Pretendard-SemiBold",
	bold: "Pretendard-Bold",
};

export const TEXT_VARIANTS = {
	display: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 34 },
	headline: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 30 },
	title: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 25 },
	subtitle: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
	body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
	bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 22 },
	caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
	captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
	small: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
	smallStrong: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
};

export const useIsDarkTheme = () => useColorScheme() === "dark";

export const useColors = () => (useIsDarkTheme() ? DARK_COLORS : LIGHT_COLORS);

const getMemoizedFactory = memoize((createStyles) => memoize(createStyles));

/** Returns `createStyles(colors)`, computed once per theme for the whole app. */
export const useStyles = (createStyles) =>
	getMemoizedFactory(createStyles)(useColors());
