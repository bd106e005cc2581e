import { addDays } from "@hanjari/functions/domain/seoulTime";
import { useTranslation } from "react-i18next";
import { IoChevronBack, IoChevronForward } from "react-icons/io5";
import Button from "../components/common/Button.jsx";
import Card from "../components/common/Card.jsx";
import DateFilter from "../components/common/DateFilter.jsx";
import IconButton from "../components/common/IconButton.jsx";
import PageHeader from "../components/layout/PageHeader.jsx";
import DayReservationsTable from "../components/reservations/DayReservationsTable.jsx";
import { useToday } from "../queries/clock.js";
import { createDateFilter, useUrlFilters } from "../utils/useUrlFilters.js";

const ReservationsPage = () => {
	const { t } = useTranslation();
	const today = useToday();
	const [{ date }, changeFilters] = useUrlFilters({
		date: createDateFilter(today),
	});
	const showDate = (newDate) => changeFilters({ date: newDate });

	return (
		<>
			<PageHeader
				title={t("sections.reservations")}
				description={t("reservations.description")}
			/>
			<Card>
				<div className="row">
					<IconButton
						icon={IoChevronBack}
						label={t("reservations.previousDay")}
						onClick={() => showDate(addDays(date, -1))}
					/>
					<DateFilter
						label={t("reservations.date")}
						value={date}
						onChange={showDate}
					/>
					<IconButton
						icon={IoChevronForward}
						label={t("reservations.nextDay")}
						onClick={() => showDate(addDays(date, 1))}
					/>
					<Button onClick={() => showDate(today)}>
						{t("reservations.today")}
					</Button>
				</div>
				<DayReservationsTable date={date} />
			</Card>
		</>
	);
};

export default ReservationsPage;
