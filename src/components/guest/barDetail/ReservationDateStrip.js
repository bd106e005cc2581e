import { getOpeningPeriod } from "@hanjari/functions/domain/openingHours";
import { toSeoulDate } from "@hanjari/functions/domain/seoulTime";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { formatDate } from "../../../utils/formatters";
import { RADIUS, SPACING, useStyles } from "../../../utils/styles/theme";
import AppText from "../../common/AppText";
import Touchable from "../../common/Touchable";

const formatDayName = (t, date, today) => {
	// After midnight, last night's business date is still running.
	if (date < today) return t("reservationForm.ongoingDate");
	return date === today ? t("common.today") : formatDate(date, "weekday");
};

const DateCell = ({ date, today, isClosed, isSelected, onSelect }) => {
	const { t } = useTranslation();
	const styles = useStyles(createStyles);
	const openColor = isSelected ? "onPrimary" : "onSurface";
	const color = isClosed ? "outline" : openColor;

	return (
		<Touchable
			role="radio"
			aria-label={
				isClosed
					? t("reservationForm.closedDateLabel", { date: formatDate(date) })
					: formatDate(date)
			}
			aria-checked={isSelected}
			disabled={isClosed}
			onPress={() => onSelect(date)}
			style={[styles.cell, isSelected && !isClosed && styles.selected]}
		>
			<AppText variant="small" color={color}>
				{formatDayName(t, date, today)}
			</AppText>
			<AppText
				variant={isClosed ? "smallStrong" : "subtitle"}
				color={color}
				style={styles.dayOfMonth}
			>
				{isClosed ? t("barDetail.closedDay") : formatDate(date, "dayOfMonth")}
			</AppText>
		</Touchable>
	);
};

const ReservationDateStrip = ({ bar, dates, selectedDate, now, onSelect }) => {
	const { t } = useTranslation();
	const styles = useStyles(createStyles);
	const scrollViewRef = useRef(null);

	const scrollToSelectedDate = (contentWidth) => {
		const previousIndex = Math.max(0, dates.indexOf(selectedDate) - 1);
		scrollViewRef.current?.scrollTo({
			x: (contentWidth * previousIndex) / dates.length,
			animated: false,
		});
	};

	return (
		<ScrollView
			ref={scrollViewRef}
			horizontal
			showsHorizontalScrollIndicator={false}
			role="radiogroup"
			aria-label={t("reservationForm.date")}
			onContentSizeChange={scrollToSelectedDate}
			style={styles.strip}
			contentContainerStyle={styles.cells}
		>
			{dates.map((date) => (
				<DateCell
					key={date}
					date={date}
					today={toSeoulDate(now)}
					isClosed={getOpeningPeriod(bar, date) === null}
					isSelected={date === selectedDate}
					onSelect={onSelect}
				/>
			))}
		</ScrollView>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		strip: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
		cells: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
		cell: {
			minWidth: 52,
			alignItems: "center",
			paddingHorizontal: SPACING.xs,
			paddingVertical: SPACING.sm,
			borderRadius: RADIUS.md,
			backgroundColor: colors.surfaceVariant,
		},
		selected: { backgroundColor: colors.primary },
		dayOfMonth: { lineHeight: 22 },
	});

export default ReservationDateStrip;
