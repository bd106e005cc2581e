import { mapValues } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { useOutletContext } from "react-router";
import SettlementReport from "../../components/bars/SettlementReport.jsx";
import Button from "../../components/common/Button.jsx";
import Card from "../../components/common/Card.jsx";
import DateFilter from "../../components/common/DateFilter.jsx";
import Notice from "../../components/common/Notice.jsx";
import { useToday } from "../../queries/clock.js";
import {
	getMonthToDate,
	getPreviousMonth,
	isValidPeriod,
	MAX_PERIOD_DAY_COUNT,
} from "../../utils/settlement.js";
import { createDateFilter, useUrlFilters } from "../../utils/useUrlFilters.js";

const BarSettlementPage = () => {
	const { t } = useTranslation();
	const bar = useOutletContext();
	const today = useToday();
	const [period, changePeriod] = useUrlFilters(
		mapValues(getMonthToDate(today), createDateFilter),
	);

	return (
		<Card
			title={t("barTabs.settlement")}
			description={t("settlement.description")}
		>
			<div className="row">
				<DateFilter
					label={t("settlement.startDate")}
					value={period.startDate}
					onChange={(startDate) => changePeriod({ startDate })}
				/>
				<span aria-hidden>–</span>
				<DateFilter
					label={t("settlement.endDate")}
					value={period.endDate}
					onChange={(endDate) => changePeriod({ endDate })}
				/>
				<Button onClick={() => changePeriod(getMonthToDate(today))}>
					{t("settlement.thisMonth")}
				</Button>
				<Button onClick={() => changePeriod(getPreviousMonth(today))}>
					{t("settlement.lastMonth")}
				</Button>
			</div>
			{isValidPeriod(period) ? (
				<SettlementReport bar={bar} period={period} />
			) : (
				<Notice tone="error">
					{t("settlement.invalidPeriod", { limit: MAX_PERIOD_DAY_COUNT })}
				</Notice>
			)}
		</Card>
	);
};

export default BarSettlementPage;
