import { StyleSheet } from "react-native";
import { RADIUS, SPACING, useStyles } from "../../utils/styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const HIT_SLOP = { top: 5, bottom: 5 };

const Chip = ({
	label,
	icon,
	trailingIcon,
	isSelected = false,
	style,
	...touchableProps
}) => {
	const styles = useStyles(createStyles);
	const color = isSelected ? "onPrimary" : "onSurface";
	return (
		<Touchable
			aria-label={label}
			aria-selected={isSelected}
			hitSlop={HIT_SLOP}
			style={[styles.chip, isSelected && styles.selected, style]}
			{...touchableProps}
		>
			{icon && <Icon name={icon} size={15} color={color} />}
			<AppText
				variant={isSelected ? "captionStrong" : "caption"}
				color={color}
				style={styles.label}
			>
				{label}
			</AppText>
			{trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
		</Touchable>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		chip: {
			minHeight: 34,
			maxWidth: "100%",
			flexDirection: "row",
			alignItems: "center",
			gap: SPACING.xs,
			paddingHorizontal: 14,
			paddingVertical: SPACING.xs,
			borderRadius: RADIUS.full,
			backgroundColor: colors.surfaceVariant,
		},
		selected: { backgroundColor: colors.primary },
		label: { flexShrink: 1 },
	});

export default Chip;
