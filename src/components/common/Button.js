import { ActivityIndicator, StyleSheet } from "react-native";
import {
	MIN_TARGET_SIZE,
	RADIUS,
	SPACING,
	useColors,
} from "../../utils/styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

export const BUTTON_SHAPE = {
	minHeight: 52,
	flexDirection: "row",
	alignItems: "center",
	justifyContent: "center",
	gap: SPACING.sm,
	paddingHorizontal: SPACING.lg,
	paddingVertical: SPACING.sm,
	borderRadius: RADIUS.md,
};

const VARIANTS = {
	primary: { foreground: "onPrimary", background: "primary" },
	secondary: { foreground: "primary", background: "primaryContainer" },
	neutral: { foreground: "onSurface", background: "surfaceVariant" },
	destructive: { foreground: "error", background: "errorContainer" },
	text: { foreground: "onSurfaceVariant", background: "transparent" },
};
const DISABLED_VARIANT = {
	foreground: "onSurfaceVariant",
	background: "border",
};

const Button = ({
	label,
	icon,
	variant = "primary",
	isCompact = false,
	isLoading = false,
	disabled = false,
	style,
	...touchableProps
}) => {
	const colors = useColors();
	const { foreground, background } =
		disabled && variant !== "text" ? DISABLED_VARIANT : VARIANTS[variant];

	return (
		<Touchable
			aria-label={label}
			aria-busy={isLoading}
			disabled={disabled || isLoading}
			style={[
				styles.button,
				(isCompact || variant === "text") && styles.compact,
				{ backgroundColor: colors[background] },
				style,
			]}
			{...touchableProps}
		>
			{isLoading && <ActivityIndicator color={colors[foreground]} />}
			{!isLoading && icon && <Icon name={icon} size={18} color={foreground} />}
			<AppText
				variant={isCompact ? "bodyStrong" : "subtitle"}
				color={foreground}
				align="center"
				style={styles.label}
			>
				{label}
			</AppText>
		</Touchable>
	);
};

const styles = StyleSheet.create({
	button: BUTTON_SHAPE,
	compact: { minHeight: MIN_TARGET_SIZE },
	label: { flexShrink: 1 },
});

export default Button;
