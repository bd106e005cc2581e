import { StyleSheet, View } from "react-native";
import { SPACING, useStyles } from "../../utils/styles/theme";
import AppText from "./AppText";
import Touchable from "./Touchable";

// More tabs fit a 320 pt phone only at the widths of their labels.
const MAX_EQUAL_TAB_COUNT = 3;

/** Underlined tabs inside a screen. `options` is an array of `{ value, label }`. */
const TabStrip = ({ options, value, onChange, style }) => {
	const styles = useStyles(createStyles);
	const hasEqualWidths = options.length <= MAX_EQUAL_TAB_COUNT;
	return (
		<View role="tablist" style={[styles.strip, style]}>
			{options.map((option) => {
				const isSelected = option.value === value;
				return (
					<Touchable
						key={option.value}
						role="tab"
						aria-selected={isSelected}
						onPress={() => onChange(option.value)}
						style={[
							styles.tab,
							hasEqualWidths && styles.equalTab,
							isSelected && styles.selected,
						]}
					>
						<AppText
							variant={isSelected ? "bodyStrong" : "body"}
							color={isSelected ? "primary" : "onSurfaceVariant"}
							numberOfLines={1}
							adjustsFontSizeToFit
						>
							{option.label}
						</AppText>
					</Touchable>
				);
			})}
		</View>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		strip: {
			flexDirection: "row",
			paddingHorizontal: SPACING.sm,
			borderBottomWidth: 1,
			borderColor: colors.border,
		},
		tab: {
			minHeight: 46,
			flexGrow: 1,
			flexShrink: 1,
			alignItems: "center",
			justifyContent: "center",
			paddingHorizontal: SPACING.xs,
			borderBottomWidth: 2,
			borderColor: colors.transparent,
		},
		equalTab: { flexBasis: 0 },
		selected: { borderColor: colors.primary },
	});

export default TabStrip;
