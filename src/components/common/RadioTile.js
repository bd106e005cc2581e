import { StyleSheet } from "react-native";
import { MIN_TARGET_SIZE, RADIUS, useStyles } from "../../utils/styles/theme";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** One option of a TileGrid. An `isTaken` tile is dimmed, but can be selected. */
const RadioTile = ({
	label,
	caption,
	isSelected,
	isTaken,
	...touchableProps
}) => {
	const styles = useStyles(createStyles);
	const unselectedColor = isTaken ? "onSurfaceVariant" : "onSurface";
	const color = isSelected ? "onPrimary" : unselectedColor;

	return (
		<Touchable
			role="radio"
			aria-checked={isSelected}
			style={[
				styles.tile,
				isTaken && styles.taken,
				isSelected && styles.selected,
			]}
			{...touchableProps}
		>
			<AppText
				variant={isTaken ? "body" : "bodyStrong"}
				color={color}
				style={isTaken && !caption && styles.strikethrough}
			>
				{label}
			</AppText>
			{Boolean(caption) && (
				<AppText variant="small" color={color}>
					{caption}
				</AppText>
			)}
		</Touchable>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		tile: {
			minHeight: MIN_TARGET_SIZE,
			flexGrow: 1,
			alignItems: "center",
			justifyContent: "center",
			borderWidth: 1,
			borderRadius: RADIUS.sm,
			borderColor: colors.border,
		},
		taken: {
			borderColor: colors.surfaceVariant,
			backgroundColor: colors.surfaceVariant,
		},
		selected: { borderColor: colors.primary, backgroundColor: colors.primary },
		strikethrough: { textDecorationLine: "line-through" },
	});

export default RadioTile;
