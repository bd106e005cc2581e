import { StyleSheet } from "react-native";
import { SPACING } from "../../utils/styles/theme";
import AppText from "./AppText";
import Row from "./Row";

const VARIANTS = {
	regular: { labelProps: { color: "onSurfaceVariant" } },
	strong: {
		labelProps: { color: "onSurfaceVariant" },
		valueProps: { variant: "bodyStrong" },
	},
	highlighted: {
		labelProps: { variant: "bodyStrong", color: "primary" },
		valueProps: { variant: "bodyStrong", color: "primary" },
	},
	small: {
		labelProps: { variant: "caption", color: "onSurfaceVariant" },
		valueProps: { variant: "caption" },
	},
	total: {
		labelProps: { variant: "bodyStrong" },
		valueProps: { variant: "title" },
	},
	voidTotal: {
		labelProps: { variant: "bodyStrong", color: "onSurfaceVariant" },
		valueProps: { variant: "title", color: "onSurfaceVariant" },
		valueStyle: { textDecorationLine: "line-through" },
	},
};

/** A label and its value, which moves to the next line when both do not fit. */
const ValueRow = ({ label, value, variant = "regular" }) => {
	const { labelProps, valueProps, valueStyle } = VARIANTS[variant];
	return (
		<Row isWrapping accessible style={styles.row}>
			<AppText {...labelProps}>{label}</AppText>
			<AppText {...valueProps} style={[styles.value, valueStyle]}>
				{value}
			</AppText>
		</Row>
	);
};

const styles = StyleSheet.create({
	row: { columnGap: SPACING.md },
	value: { marginLeft: "auto" },
});

export default ValueRow;
