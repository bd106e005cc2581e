import { maxBy } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatDate, formatKrw } from "../../../utils/formatters";
import { useStyles } from "../../../utils/styles/theme";
import AppText from "../../common/AppText";
import Row from "../../common/Row";
import Stack from "../../common/Stack";

export const PLOT_HEIGHT = 120;

/** One column for each of `days`, of which the last is today. */
const SalesChart = ({ days }) => {
	const { t } = useTranslation();
	const styles = useStyles(createStyles);
	const bestDay = maxBy(days, ({ salesKrw }) => salesKrw);
	if (bestDay.salesKrw === 0) return null;

	const bestDayLabel = t("owner.sales.bestDay", {
		date: formatDate(bestDay.businessDate),
		amount: formatKrw(bestDay.salesKrw),
	});

	return (
		<Stack gap="xs" accessible role="img" aria-label={bestDayLabel}>
			<AppText variant="small" color="onSurfaceVariant" align="right">
				{bestDayLabel}
			</AppText>
			<Row style={styles.plot}>
				{days.map((day) => (
					<Stack key={day.businessDate} gap="xs" isFlexible>
						<View
							style={[
								styles.column,
								day.salesKrw === 0 && styles.emptyColumn,
								day === days.at(-1) && styles.todayColumn,
								{ height: (PLOT_HEIGHT * day.salesKrw) / bestDay.salesKrw },
							]}
						/>
						{/* Larger labels would overlap; the list below repeats every figure. */}
						<AppText
							variant="small"
							color="onSurfaceVariant"
							align="center"
							allowFontScaling={false}
							style={styles.label}
						>
							{formatDate(day.businessDate, "dayOfMonth")}
						</AppText>
					</Stack>
				))}
			</Row>
		</Stack>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		plot: {
			alignItems: "flex-end",
			borderTopWidth: 1,
			borderColor: colors.border,
		},
		column: {
			width: "66%",
			minHeight: 3,
			alignSelf: "center",
			borderTopLeftRadius: 4,
			borderTopRightRadius: 4,
			backgroundColor: colors.primary,
		},
		emptyColumn: { backgroundColor: colors.border },
		todayColumn: { backgroundColor: colors.accent },
		label: { fontSize: 11 },
	});

export default SalesChart;
