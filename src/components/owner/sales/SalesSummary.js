import { listTopItems, summarizeSales } from "@hanjari/functions/domain/sales";
import { useTranslation } from "react-i18next";
import {
	formatKrw,
	formatNumber,
	formatPoints,
} from "../../../utils/formatters";
import AppText from "../../common/AppText";
import Caption from "../../common/Caption";
import Card from "../../common/Card";
import Divider from "../../common/Divider";
import Stack from "../../common/Stack";
import StatRow from "../../common/StatRow";
import ValueRow from "../../common/ValueRow";
import TopItemsCard from "./TopItemsCard";

/** The totals and the top items of `dailySales`, for one date or a whole report. */
const SalesSummary = ({ title, dailySales, chart }) => {
	const { t } = useTranslation();
	const summary = summarizeSales(dailySales);
	const topItems = listTopItems(dailySales);

	return (
		<>
			<Card>
				<Stack accessible>
					<Caption>{title}</Caption>
					<AppText variant="display">{formatKrw(summary.salesKrw)}</AppText>
				</Stack>
				{chart}
				<Divider />
				<StatRow
					stats={[
						{
							label: t("owner.sales.orders"),
							value: formatNumber(summary.orderCount),
						},
						{
							label: t("owner.sales.averageOrder"),
							value: formatKrw(summary.averageOrderKrw),
						},
						{
							label: t("owner.sales.noShows"),
							value: formatNumber(summary.noShowCount),
						},
					]}
				/>
				<Divider />
				<Stack gap="sm">
					<ValueRow
						variant="strong"
						label={t("owner.sales.card")}
						value={formatKrw(summary.cardChargedKrw)}
					/>
					<ValueRow
						variant="strong"
						label={t("owner.sales.points")}
						value={formatPoints(summary.pointsUsed)}
					/>
					<ValueRow
						variant="strong"
						label={t("owner.sales.refundCount", { count: summary.refundCount })}
						value={formatKrw(summary.refundedKrw)}
					/>
				</Stack>
			</Card>
			{topItems.length > 0 && <TopItemsCard topItems={topItems} />}
		</>
	);
};

export default SalesSummary;
