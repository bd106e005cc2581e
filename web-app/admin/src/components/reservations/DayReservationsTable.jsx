import { useTranslation } from "react-i18next";
import { useDayReservations } from "../../queries/reservations.js";
import EmptyState from "../common/EmptyState.jsx";
import PagedTable from "../common/PagedTable.jsx";
import { useReservationColumns } from "./useReservationColumns.jsx";

const DayReservationsTable = ({ date }) => {
	const { t } = useTranslation();
	const reservationsQuery = useDayReservations(date);
	const { time, bar, guest, partySize, status } = useReservationColumns();
	return (
		<PagedTable
			label={t("sections.reservations")}
			query={reservationsQuery}
			columns={[time, bar, guest, partySize, status]}
			empty={
				<EmptyState
					illustration="calendar"
					title={t("reservations.emptyTitle")}
					message={t("reservations.emptyMessage")}
				/>
			}
		/>
	);
};

export default DayReservationsTable;
