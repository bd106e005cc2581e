import { useTranslation } from "react-i18next";
import EmptyState from "../../components/common/EmptyState";
import QueryFallback from "../../components/common/QueryFallback";
import Screen from "../../components/common/Screen";
import ScreenHeader from "../../components/common/ScreenHeader";
import CloseTableFooter from "../../components/owner/arrivals/CloseTableFooter";
import TableCard from "../../components/owner/arrivals/TableCard";
import ChargedOrderList from "../../components/owner/orders/ChargedOrderList";
import QueueSkeleton from "../../components/owner/QueueSkeleton";
import { useOrdersOfTable } from "../../queries/barOrders";
import { combineQueries } from "../../queries/combineQueries";
import { useReservation } from "../../queries/reservations";

const TableDetailScreen = ({ route }) => {
	const { t } = useTranslation();
	const { reservationId } = route.params;
	const reservationQuery = useReservation(reservationId);
	const ordersQuery = useOrdersOfTable(reservationId);
	const tableQuery = combineQueries({ reservationQuery, ordersQuery });
	const reservation = reservationQuery.data;
	const header = <ScreenHeader title={t("owner.table.title")} />;

	if (!tableQuery.data) {
		return (
			<Screen header={header}>
				<QueryFallback query={tableQuery} skeleton={<QueueSkeleton />} />
			</Screen>
		);
	}

	return (
		<Screen header={header}>
			<ChargedOrderList
				query={ordersQuery}
				header={<TableCard reservation={reservation} />}
				emptyState={
					<EmptyState
						illustration="receipt"
						title={t("owner.table.emptyTitle")}
						message={t("owner.table.emptyMessage")}
					/>
				}
			/>
			<CloseTableFooter reservation={reservation} />
		</Screen>
	);
};

export default TableDetailScreen;
