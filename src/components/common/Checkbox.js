import { StyleSheet } from "react-native";
import { MIN_TARGET_SIZE, SPACING } from "../../utils/styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const Checkbox = ({ label, variant, isChecked, onChange, style }) => (
	<Touchable
		role="checkbox"
		aria-label={label}
		aria-checked={isChecked}
		onPress={() => onChange(!isChecked)}
		style={[styles.row, style]}
	>
		<Icon
			name={isChecked ? "checkmark-circle" : "ellipse-outline"}
			size={24}
			color={isChecked ? "primary" : "outline"}
		/>
		<AppText variant={variant} style={styles.label}>
			{label}
		</AppText>
	</Touchable>
);

const styles = StyleSheet.create({
	row: {
		minHeight: MIN_TARGET_SIZE,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingVertical: SPACING.sm,
	},
	label: { flex: 1 },
});

export default Checkbox;
