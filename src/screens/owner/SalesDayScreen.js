import { useTranslation } from "react-i18next";
import EmptyState from "../../components/common/EmptyState";
import QueryFallback from "../../components/common/QueryFallback";
import Screen from "../../components/common/Screen";
import ScreenHeader from "../../components/common/ScreenHeader";
import SectionTitle from "../../components/common/SectionTitle";
import Stack from "../../components/common/Stack";
import ChargedOrderList from "../../components/owner/orders/ChargedOrderList";
import SalesSkeleton from "../../components/owner/sales/SalesSkeleton";
import SalesSummary from "../../components/owner/sales/SalesSummary";
import { useOrdersOfDate } from "../../queries/barOrders";
import { combineQueries } from "../../queries/combineQueries";
import { useDailySales } from "../../queries/dailySales";
import { formatDate } from "../../utils/formatters";

const SalesDayScreen = ({ route }) => {
	const { t } = useTranslation();
	const { businessDate } = route.params;
	const salesQuery = useDailySales(businessDate);
	const ordersQuery = useOrdersOfDate(businessDate);
	const dayQuery = combineQueries({ salesQuery, ordersQuery });
	const header = <ScreenHeader title={formatDate(businessDate)} />;

	if (!dayQuery.data) {
		return (
			<Screen header={header}>
				<QueryFallback query={dayQuery} skeleton={<SalesSkeleton />} />
			</Screen>
		);
	}

	const summary = (
		<Stack gap="md">
			<SalesSummary
				title={t("owner.sales.dayTotal")}
				dailySales={salesQuery.data}
			/>
			{ordersQuery.data.length > 0 && (
				<SectionTitle>{t("owner.sales.orderList")}</SectionTitle>
			)}
		</Stack>
	);

	return (
		<Screen header={header}>
			<ChargedOrderList
				query={ordersQuery}
				header={summary}
				emptyState={
					<EmptyState
						illustration="receipt"
						title={t("owner.sales.noOrders")}
					/>
				}
			/>
		</Screen>
	);
};

export default SalesDayScreen;
