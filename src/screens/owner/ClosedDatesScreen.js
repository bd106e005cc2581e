import { ReservationStatus } from "@hanjari/functions/domain/enums";
import { getWeekday } from "@hanjari/functions/domain/seoulTime";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../components/common/AppText";
import Notice from "../../components/common/Notice";
import QueryFallback from "../../components/common/QueryFallback";
import Screen from "../../components/common/Screen";
import ScreenHeader from "../../components/common/ScreenHeader";
import ScrollContent from "../../components/common/ScrollContent";
import SectionTitle from "../../components/common/SectionTitle";
import CancelByBarSheet from "../../components/owner/CancelByBarSheet";
import CalendarDay from "../../components/owner/closedDates/CalendarDay";
import CalendarSkeleton from "../../components/owner/closedDates/CalendarSkeleton";
import ClosedDateFooter from "../../components/owner/closedDates/ClosedDateFooter";
import MonthCalendar from "../../components/owner/closedDates/MonthCalendar";
import GuestCard from "../../components/owner/GuestCard";
import { useSelectedRecord } from "../../components/owner/useSelectedRecord";
import { useBusinessDate, useOwnBar } from "../../context/owner/OwnBarContext";
import { useBarReservations } from "../../queries/barReservations";
import { formatDate } from "../../utils/formatters";

/** A closure does not affect guests who are already seated, so `reservations` omits them. */
const describeDate = (bar, activeReservations, date) => ({
	date,
	isClosed: bar.closedDates.includes(date),
	isWeeklyDayOff: !bar.openingHours
		.map(({ weekday }) => weekday)
		.includes(getWeekday(date)),
	reservations: activeReservations.filter(
		({ businessDate, status }) =>
			businessDate === date && status !== ReservationStatus.SEATED,
	),
});

const ClosedDatesScreen = () => {
	const { t } = useTranslation();
	const bar = useOwnBar();
	// Fixed at mount: closing tonight after midnight moves the business date on, and must stay reversible.
	const [today] = useState(useBusinessDate());
	const [selectedDate, setSelectedDate] = useState(today);
	const reservationsQuery = useBarReservations();
	const activeReservations = reservationsQuery.data ?? [];
	const selectedDay = describeDate(bar, activeReservations, selectedDate);
	const { reservations, isClosed } = selectedDay;
	const cancellation = useSelectedRecord(reservations);
	const header = <ScreenHeader title={t("owner.closedDates.title")} />;

	if (!reservationsQuery.data) {
		return (
			<Screen header={header}>
				<QueryFallback
					query={reservationsQuery}
					skeleton={<CalendarSkeleton />}
				/>
			</Screen>
		);
	}

	const renderDay = (date) => (
		<CalendarDay
			{...describeDate(bar, activeReservations, date)}
			isPast={date < today}
			isToday={date === today}
			isSelected={date === selectedDate}
			onPress={() => setSelectedDate(date)}
		/>
	);

	return (
		<Screen header={header}>
			<ScrollContent>
				<MonthCalendar minDate={today} renderDay={renderDay} />
				<SectionTitle>{formatDate(selectedDate)}</SectionTitle>
				{reservations.length === 0 && (
					<AppText color="onSurfaceVariant">
						{t("owner.closedDates.noReservations")}
					</AppText>
				)}
				{isClosed && reservations.length > 0 && (
					<Notice
						tone="warning"
						icon="alert-circle"
						title={t("owner.closedDates.standingTitle", {
							count: reservations.length,
						})}
						message={t("owner.closedDates.standingMessage")}
					/>
				)}
				{reservations.map((reservation) => (
					<GuestCard
						key={reservation.id}
						reservation={reservation}
						onCancel={cancellation.selectRecord}
					/>
				))}
			</ScrollContent>
			<ClosedDateFooter {...selectedDay} />
			{cancellation.record && (
				<CancelByBarSheet
					reservation={cancellation.record}
					onClose={cancellation.clearSelection}
				/>
			)}
		</Screen>
	);
};

export default ClosedDatesScreen;
