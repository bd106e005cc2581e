import {
	listReportDates,
	summarizeSalesByDate,
} from "@hanjari/functions/domain/sales";
import { useTranslation } from "react-i18next";
import Card from "../../components/common/Card";
import EmptyState from "../../components/common/EmptyState";
import QueryFallback from "../../components/common/QueryFallback";
import Screen from "../../components/common/Screen";
import ScreenHeader from "../../components/common/ScreenHeader";
import ScrollContent from "../../components/common/ScrollContent";
import SectionTitle from "../../components/common/SectionTitle";
import SalesChart from "../../components/owner/sales/SalesChart";
import SalesDayRow from "../../components/owner/sales/SalesDayRow";
import SalesSkeleton from "../../components/owner/sales/SalesSkeleton";
import SalesSummary from "../../components/owner/sales/SalesSummary";
import { useBusinessDate } from "../../context/owner/OwnBarContext";
import { useDailySales } from "../../queries/dailySales";

const SalesScreen = ({ navigation }) => {
	const { t } = useTranslation();
	const dates = listReportDates(useBusinessDate());
	const salesQuery = useDailySales(dates[0], dates.at(-1));
	const dailySales = salesQuery.data;
	const header = <ScreenHeader title={t("owner.sales.title")} />;

	if (!dailySales) {
		return (
			<Screen header={header}>
				<QueryFallback query={salesQuery} skeleton={<SalesSkeleton />} />
			</Screen>
		);
	}
	if (dailySales.length === 0) {
		return (
			<Screen header={header}>
				<EmptyState
					illustration="chart"
					title={t("owner.sales.emptyTitle", { dayCount: dates.length })}
					message={t("owner.sales.emptyMessage")}
				/>
			</Screen>
		);
	}

	const days = summarizeSalesByDate(dailySales, dates);
	return (
		<Screen header={header}>
			<ScrollContent>
				<SalesSummary
					title={t("owner.sales.periodTotal", { dayCount: dates.length })}
					dailySales={dailySales}
					chart={<SalesChart days={days} />}
				/>
				<SectionTitle>{t("owner.sales.byDate")}</SectionTitle>
				<Card isList>
					{[...days].reverse().map((day) => (
						<SalesDayRow
							key={day.businessDate}
							day={day}
							onPress={() =>
								navigation.navigate("OwnerSalesDay", {
									businessDate: day.businessDate,
								})
							}
						/>
					))}
				</Card>
			</ScrollContent>
		</Screen>
	);
};

export default SalesScreen;
