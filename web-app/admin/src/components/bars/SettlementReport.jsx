import { formatKrw, formatNumber } from "@hanjari/functions/domain/numberText";
import { useTranslation } from "react-i18next";
import { IoDownloadOutline } from "react-icons/io5";
import { useSettlementDays } from "../../queries/payments.js";
import { downloadCsv } from "../../utils/csvExport.js";
import { formatDate } from "../../utils/formatters.js";
import {
	SETTLEMENT_FIELDS,
	sumSettlementDays,
} from "../../utils/settlement.js";
import Button from "../common/Button.jsx";
import EmptyState from "../common/EmptyState.jsx";
import QueryContent from "../common/QueryContent.jsx";
import Table from "../common/Table.jsx";

const formatField = (day, name) =>
	name.endsWith("Krw") ? formatKrw(day[name]) : formatNumber(day[name]);

const SettlementReport = ({ bar, period }) => {
	const { t } = useTranslation();
	const daysQuery = useSettlementDays(bar.id, period);

	const downloadReport = (days) => {
		const toCsvRow = (label, day) => [
			bar.name,
			label,
			...SETTLEMENT_FIELDS.map((name) => day[name]),
		];
		downloadCsv(t("settlement.fileName", { name: bar.name, ...period }), [
			[
				t("common.bar"),
				t("settlement.businessDate"),
				...SETTLEMENT_FIELDS.map((name) => t(`settlement.fields.${name}`)),
			],
			...days.map((day) => toCsvRow(day.businessDate, day)),
			toCsvRow(t("settlement.total"), sumSettlementDays(days)),
		]);
	};

	const getColumns = (totals) => [
		{
			header: t("settlement.businessDate"),
			renderCell: (day) => formatDate(day.businessDate),
			footer: t("settlement.total"),
		},
		...SETTLEMENT_FIELDS.map((name) => ({
			header: t(`settlement.fields.${name}`),
			className: "numeric",
			renderCell: (day) => formatField(day, name),
			footer: formatField(totals, name),
		})),
	];

	return (
		<QueryContent
			query={daysQuery}
			empty={
				<EmptyState
					illustration="receipt"
					title={t("settlement.emptyTitle")}
					message={t("settlement.emptyMessage")}
				/>
			}
		>
			{(days) => (
				<>
					<div className="heading-row summary-panel">
						<div>
							<p className="caption">{t("settlement.fields.netKrw")}</p>
							<p className="figure">
								{formatKrw(sumSettlementDays(days).netKrw)}
							</p>
						</div>
						<Button
							variant="primary"
							icon={IoDownloadOutline}
							onClick={() => downloadReport(days)}
						>
							{t("settlement.download")}
						</Button>
					</div>
					<Table
						label={t("barTabs.settlement")}
						columns={getColumns(sumSettlementDays(days))}
						rows={days}
					/>
				</>
			)}
		</QueryContent>
	);
};

export default SettlementReport;
