import { StyleSheet } from "react-native";
import { MIN_TARGET_SIZE, RADIUS, useStyles } from "../../utils/styles/theme";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** `isFloating` adds a round surface, for a button over a photo or the map. */
const IconButton = ({
	icon,
	label,
	color,
	size = 24,
	isFloating = false,
	style,
	children,
	...touchableProps
}) => {
	const styles = useStyles(createStyles);
	return (
		<Touchable
			aria-label={label}
			style={[styles.button, isFloating && styles.floating, style]}
			{...touchableProps}
		>
			<Icon name={icon} size={size} color={color} />
			{children}
		</Touchable>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		button: {
			width: MIN_TARGET_SIZE,
			height: MIN_TARGET_SIZE,
			alignItems: "center",
			justifyContent: "center",
		},
		floating: {
			borderRadius: RADIUS.full,
			backgroundColor: colors.surface,
			boxShadow: `0 2px 8px ${colors.shadow}`,
		},
	});

export default IconButton;
