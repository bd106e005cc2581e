import { StyleSheet, View } from "react-native";
import { TONES } from "../../utils/styles/colors";
import { SPACING, useColors } from "../../utils/styles/theme";
import AppText from "./AppText";

const Badge = ({ label, tone = "neutral", style }) => {
	const colors = useColors();
	const { foreground, background } = TONES[tone];
	return (
		<View
			style={[styles.badge, { backgroundColor: colors[background] }, style]}
		>
			<AppText variant="smallStrong" color={foreground}>
				{label}
			</AppText>
		</View>
	);
};

const styles = StyleSheet.create({
	badge: { paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: 6 },
});

export default Badge;
