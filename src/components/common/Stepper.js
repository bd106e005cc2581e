import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { RADIUS, useStyles } from "../../utils/styles/theme";
import AppText from "./AppText";
import IconButton from "./IconButton";
import Row from "./Row";

/** `label` names what is counted, for screen readers. */
const Stepper = ({ label, value, min, max, onChange }) => {
	const { t } = useTranslation();
	const styles = useStyles(createStyles);

	const renderStepButton = (icon, labelKey, nextValue) => {
		const isInRange = nextValue >= min && nextValue <= max;
		return (
			<IconButton
				icon={icon}
				size={18}
				color={isInRange ? "primary" : "outline"}
				label={t(labelKey, { label })}
				disabled={!isInRange}
				hitSlop={4}
				onPress={() => onChange(nextValue)}
				style={styles.button}
			/>
		);
	};

	return (
		<Row style={styles.stepper}>
			{renderStepButton("remove", "common.decrease", value - 1)}
			<AppText
				variant="subtitle"
				color="primary"
				align="center"
				aria-live="polite"
				style={styles.value}
			>
				{value}
			</AppText>
			{renderStepButton("add", "common.increase", value + 1)}
		</Row>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		stepper: {
			borderWidth: 1,
			borderRadius: RADIUS.full,
			borderColor: colors.border,
		},
		button: { width: 36, height: 36 },
		value: { minWidth: 20 },
	});

export default Stepper;
