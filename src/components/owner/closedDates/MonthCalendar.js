import { addDays, getWeekday } from "@hanjari/functions/domain/seoulTime";
import { chunk, range } from "es-toolkit";
import moment from "moment";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatDate } from "../../../utils/formatters";
import { SPACING, useStyles } from "../../../utils/styles/theme";
import AppText from "../../common/AppText";
import IconButton from "../../common/IconButton";
import Row from "../../common/Row";
import Stack from "../../common/Stack";

const WEEK_DAY_COUNT = 7;

// A month is "YYYY-MM".
const getMonth = (date, monthOffset) =>
	moment.utc(date).add(monthOffset, "months").format("YYYY-MM");

/** Returns the Sunday-to-Saturday weeks that cover `month`, as arrays of dates. */
const listWeeks = (month) => {
	const firstDate = `${month}-01`;
	const leadingDayCount = getWeekday(firstDate);
	const weekCount = Math.ceil(
		(leadingDayCount + moment.utc(firstDate).daysInMonth()) / WEEK_DAY_COUNT,
	);
	const dates = range(weekCount * WEEK_DAY_COUNT).map((index) =>
		addDays(firstDate, index - leadingDayCount),
	);
	return chunk(dates, WEEK_DAY_COUNT);
};

/** Pages through the months from the week of `minDate`, and draws each date with `renderDay(date)`. */
const MonthCalendar = ({ minDate, renderDay }) => {
	const { t } = useTranslation();
	const styles = useStyles(createStyles);
	const [monthOffset, setMonthOffset] = useState(0);
	const month = getMonth(minDate, monthOffset);
	const weeks = listWeeks(month).filter((week) => week.at(-1) >= minDate);

	return (
		<Stack gap="xs" style={styles.calendar}>
			<Row style={styles.header}>
				<IconButton
					icon="chevron-back"
					size={20}
					color={monthOffset === 0 ? "border" : "onSurface"}
					label={t("owner.closedDates.previousMonth")}
					disabled={monthOffset === 0}
					onPress={() => setMonthOffset(monthOffset - 1)}
				/>
				<AppText variant="title" role="heading" aria-live="polite">
					{formatDate(`${month}-01`, "month")}
				</AppText>
				<IconButton
					icon="chevron-forward"
					size={20}
					label={t("owner.closedDates.nextMonth")}
					onPress={() => setMonthOffset(monthOffset + 1)}
				/>
			</Row>
			<Row aria-hidden>
				{weeks[0].map((date) => (
					<Stack key={date} isFlexible>
						<AppText variant="small" color="onSurfaceVariant" align="center">
							{formatDate(date, "weekday")}
						</AppText>
					</Stack>
				))}
			</Row>
			{weeks.map((week) => (
				<Row key={week[0]} style={styles.week}>
					{week.map((date) => (
						<Stack key={date} isFlexible>
							{date.startsWith(month) && renderDay(date)}
						</Stack>
					))}
				</Row>
			))}
		</Stack>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		// Seven 44 pt targets need the gutters too on a 320 pt phone.
		calendar: {
			marginHorizontal: -SPACING.gutter,
			paddingHorizontal: 6,
			paddingVertical: SPACING.sm,
			backgroundColor: colors.surface,
		},
		header: { justifyContent: "center" },
		week: { alignItems: "stretch" },
	});

export default MonthCalendar;
