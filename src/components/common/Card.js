import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING, useStyles } from "../../utils/styles/theme";
import Touchable from "./Touchable";

/** `isList` suits a card of ListRows, which bring their own vertical padding. */
const Card = ({ isList = false, style, ...containerProps }) => {
	const styles = useStyles(createStyles);
	const Container = containerProps.onPress ? Touchable : View;
	return (
		<Container
			style={[styles.card, isList && styles.list, style]}
			{...containerProps}
		/>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		card: {
			gap: SPACING.md,
			paddingHorizontal: SPACING.lg,
			paddingVertical: SPACING.lg,
			borderRadius: RADIUS.md,
			backgroundColor: colors.surface,
			boxShadow: `0 1px 3px ${colors.shadow}`,
		},
		list: { gap: 0, paddingVertical: SPACING.xs },
	});

export default Card;
