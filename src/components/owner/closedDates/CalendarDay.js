import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatDate } from "../../../utils/formatters";
import { RADIUS, SPACING, useStyles } from "../../../utils/styles/theme";
import AppText from "../../common/AppText";
import Touchable from "../../common/Touchable";

const getTextColor = ({ isSelected, isPast, isClosed, isWeeklyDayOff }) => {
	if (isSelected) return "onPrimary";
	if (isPast) return "outline";
	if (isClosed) return "error";
	return isWeeklyDayOff ? "onSurfaceVariant" : "onSurface";
};

const getCaptionKey = ({ isPast, isToday, isClosed, isWeeklyDayOff }) => {
	if (isPast) return null;
	if (isClosed) return "owner.closedDates.closed";
	if (isWeeklyDayOff) return "owner.closedDates.dayOff";
	return isToday ? "common.today" : null;
};

const CalendarDay = ({ date, reservations, onPress, ...state }) => {
	const { t } = useTranslation();
	const styles = useStyles(createStyles);
	const color = getTextColor(state);
	const captionKey = getCaptionKey(state);
	const caption = captionKey && t(captionKey);
	const hasReservations = reservations.length > 0;
	const labelParts = [
		formatDate(date),
		caption,
		hasReservations &&
			t("owner.closedDates.reservationCount", { count: reservations.length }),
	];

	return (
		<Touchable
			aria-label={compact(labelParts).join(", ")}
			aria-selected={state.isSelected}
			disabled={state.isPast}
			onPress={onPress}
			style={[
				styles.day,
				state.isClosed && !state.isPast && styles.closed,
				state.isSelected && styles.selected,
			]}
		>
			<AppText variant={state.isPast ? "body" : "bodyStrong"} color={color}>
				{formatDate(date, "dayOfMonth")}
			</AppText>
			{Boolean(caption) && (
				<AppText
					variant="small"
					color={color}
					numberOfLines={1}
					adjustsFontSizeToFit
				>
					{caption}
				</AppText>
			)}
			{hasReservations && <View style={styles.dot} />}
		</Touchable>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		day: {
			minHeight: 48,
			flexGrow: 1,
			alignItems: "center",
			paddingVertical: SPACING.xs,
			borderRadius: RADIUS.sm,
		},
		closed: { backgroundColor: colors.errorContainer },
		selected: { backgroundColor: colors.primary },
		dot: {
			position: "absolute",
			top: 5,
			right: 5,
			width: 6,
			height: 6,
			borderRadius: RADIUS.full,
			backgroundColor: colors.accent,
		},
	});

export default CalendarDay;
