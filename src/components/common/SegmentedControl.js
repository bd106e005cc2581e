import { StyleSheet } from "react-native";
import { RADIUS, SPACING, useStyles } from "../../utils/styles/theme";
import AppText from "./AppText";
import Row from "./Row";
import Touchable from "./Touchable";

/** `options` is an array of `{ value, label }`. */
const SegmentedControl = ({ label, options, value, onChange }) => {
	const styles = useStyles(createStyles);
	return (
		<Row role="radiogroup" aria-label={label} style={styles.track}>
			{options.map((option) => {
				const isSelected = option.value === value;
				return (
					<Touchable
						key={option.label}
						role="radio"
						aria-checked={isSelected}
						hitSlop={3}
						onPress={() => onChange(option.value)}
						style={[styles.segment, isSelected && styles.selected]}
					>
						<AppText
							variant={isSelected ? "bodyStrong" : "body"}
							color={isSelected ? "primary" : "onSurfaceVariant"}
							align="center"
						>
							{option.label}
						</AppText>
					</Touchable>
				);
			})}
		</Row>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		track: {
			padding: 3,
			borderRadius: RADIUS.md,
			backgroundColor: colors.surfaceVariant,
		},
		segment: {
			minHeight: 38,
			minWidth: 48,
			flexGrow: 1,
			flexShrink: 1,
			justifyContent: "center",
			paddingHorizontal: SPACING.md,
			borderRadius: 9,
		},
		selected: {
			backgroundColor: colors.raisedSurface,
			boxShadow: `0 1px 3px ${colors.shadow}`,
		},
	});

export default SegmentedControl;
