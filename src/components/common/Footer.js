import { StyleSheet, View } from "react-native";
import { SPACING, useStyles } from "../../utils/styles/theme";
import { useBottomInset } from "./useBottomInset";

/** Holds the primary action, as a Screen's last child. It extends under the home bar. */
const Footer = (viewProps) => {
	const styles = useStyles(createStyles);
	const bottomInset = useBottomInset();
	return (
		<View
			style={[
				styles.footer,
				{ marginBottom: -bottomInset, paddingBottom: bottomInset + SPACING.md },
			]}
			{...viewProps}
		/>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		footer: {
			gap: SPACING.sm,
			paddingHorizontal: SPACING.gutter,
			paddingTop: SPACING.md,
			borderTopWidth: 1,
			borderColor: colors.border,
			backgroundColor: colors.surface,
			boxShadow: `0 -2px 10px ${colors.shadow}`,
		},
	});

export default Footer;
