import { range } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useOwnBar } from "../../context/owner/OwnBarContext";
import { RADIUS, SPACING, useStyles } from "../../utils/styles/theme";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";

// A larger bar types the rest, so that the field stays near the top of the sheet.
const MAX_OPTION_COUNT = 20;

const SeatOption = ({ seatLabel, isSelected, isInUse, onPress }) => {
	const { t } = useTranslation();
	const styles = useStyles(createStyles);
	const unselectedColor = isInUse ? "onSurfaceVariant" : "onSurface";
	const color = isSelected ? "onPrimary" : unselectedColor;

	return (
		<Touchable
			role="radio"
			aria-label={t(isInUse ? "owner.openTable.seatInUse" : "owner.seat", {
				seatLabel,
			})}
			aria-checked={isSelected}
			onPress={onPress}
			style={[
				styles.option,
				isInUse && styles.inUse,
				isSelected && styles.selected,
			]}
		>
			<AppText variant="subtitle" color={color}>
				{seatLabel}
			</AppText>
			{isInUse && (
				<AppText variant="small" color={color}>
					{t("owner.openTable.inUse")}
				</AppText>
			)}
		</Touchable>
	);
};

const SeatPicker = ({ value, labelsInUse, onChange }) => {
	const styles = useStyles(createStyles);
	const optionCount = Math.min(useOwnBar().seats, MAX_OPTION_COUNT);
	const seatLabels = range(1, optionCount + 1).map(String);

	return (
		<View role="radiogroup" style={styles.grid}>
			{seatLabels.map((seatLabel) => (
				<View key={seatLabel} style={styles.cell}>
					<SeatOption
						seatLabel={seatLabel}
						isSelected={seatLabel === value}
						isInUse={labelsInUse.includes(seatLabel)}
						onPress={() => onChange(seatLabel)}
					/>
				</View>
			))}
		</View>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.xs },
		cell: { width: "25%", padding: SPACING.xs },
		option: {
			minHeight: 48,
			flexGrow: 1,
			alignItems: "center",
			justifyContent: "center",
			borderWidth: 1,
			borderRadius: RADIUS.sm,
			borderColor: colors.border,
		},
		inUse: {
			borderColor: colors.surfaceVariant,
			backgroundColor: colors.surfaceVariant,
		},
		selected: { borderColor: colors.primary, backgroundColor: colors.primary },
	});

export default SeatPicker;
