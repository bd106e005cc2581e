import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING, useStyles } from "../../utils/styles/theme";
import AppText from "../common/AppText";
import Caption from "../common/Caption";
import Row from "../common/Row";
import Stack from "../common/Stack";

export const TILE_SIZE = 40;

export const fitsSquareTile = (text) => text.length <= 2;

/**
 * The first row of a queue card: a tile with a seat label or a time, then
 * `leading`, the title over `subtitle` or `children`, and `trailing`.
 */
const TileHeading = ({
	tileText,
	tileLabel,
	leading,
	title,
	subtitle,
	trailing,
	children,
}) => {
	const styles = useStyles(createStyles);
	return (
		<Row gap="md">
			<View style={styles.tile}>
				<AppText
					variant={fitsSquareTile(tileText) ? "title" : "bodyStrong"}
					color="primary"
					align="center"
					aria-label={tileLabel}
					style={styles.tileText}
				>
					{tileText}
				</AppText>
			</View>
			{leading}
			<Stack isFlexible style={styles.text}>
				<AppText variant="title">{title}</AppText>
				{Boolean(subtitle) && <Caption>{subtitle}</Caption>}
				{children}
			</Stack>
			{trailing}
		</Row>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		tile: {
			minWidth: TILE_SIZE,
			maxWidth: "32%",
			minHeight: TILE_SIZE,
			justifyContent: "center",
			paddingHorizontal: SPACING.sm,
			borderRadius: RADIUS.sm,
			backgroundColor: colors.primaryContainer,
		},
		tileText: { fontVariant: ["tabular-nums"] },
		text: { gap: 2 },
	});

export default TileHeading;
