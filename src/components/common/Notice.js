import { StyleSheet } from "react-native";
import { TONES } from "../../utils/styles/colors";
import { RADIUS, SPACING, useColors } from "../../utils/styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Row from "./Row";
import Stack from "./Stack";

/** A tinted message inside a screen, such as the reason that an action is disabled. */
const Notice = ({
	tone = "primary",
	icon = "information-circle",
	title,
	message,
}) => {
	const colors = useColors();
	const { foreground, background } = TONES[tone];
	return (
		<Row
			gap="md"
			accessible
			aria-live="polite"
			style={[styles.notice, { backgroundColor: colors[background] }]}
		>
			<Icon name={icon} size={24} color={foreground} />
			<Stack isFlexible>
				<AppText variant="bodyStrong" color={foreground}>
					{title}
				</AppText>
				{Boolean(message) && <AppText variant="caption">{message}</AppText>}
			</Stack>
		</Row>
	);
};

const styles = StyleSheet.create({
	notice: {
		paddingHorizontal: SPACING.lg,
		paddingVertical: 14,
		borderRadius: RADIUS.md,
	},
});

export default Notice;
