import { OrderStatus } from "@hanjari/functions/domain/enums";
import { formatKrw } from "@hanjari/functions/domain/numberText";
import { useTranslation } from "react-i18next";
import BarLink from "../components/bars/BarLink.jsx";
import Badge from "../components/common/Badge.jsx";
import Card from "../components/common/Card.jsx";
import EmptyState from "../components/common/EmptyState.jsx";
import Excerpt from "../components/common/Excerpt.jsx";
import PagedTable from "../components/common/PagedTable.jsx";
import PageHeader from "../components/layout/PageHeader.jsx";
import MemberLookupLink from "../components/members/MemberLookupLink.jsx";
import { useUnsettledOrders } from "../queries/payments.js";
import { formatDayAndTime } from "../utils/formatters.js";

const PaymentsPage = () => {
	const { t } = useTranslation();
	const ordersQuery = useUnsettledOrders();

	const columns = [
		// The card processor finds a charge by the order's id.
		{
			header: t("payments.order"),
			renderCell: ({ id, createdAt }) => (
				<Excerpt title={formatDayAndTime(createdAt)} text={id} />
			),
		},
		{
			header: `${t("common.bar")} · ${t("common.guest")}`,
			className: "wrapping",
			renderCell: ({ barId, barName, userId }) => (
				<>
					<BarLink barId={barId} name={barName} />
					<p className="caption">
						<MemberLookupLink userId={userId} />
					</p>
				</>
			),
		},
		{
			header: t("payments.cardAmount"),
			className: "numeric",
			renderCell: ({ cardChargedKrw }) => formatKrw(cardChargedKrw),
		},
		{
			header: t("common.status"),
			className: "wrapping",
			renderCell: ({ status }) => (
				<>
					<Badge tone={status === OrderStatus.FAILED ? "error" : "warning"}>
						{t(`payments.states.${status}`)}
					</Badge>
					<p className="caption">{t(`payments.explanations.${status}`)}</p>
				</>
			),
		},
	];

	return (
		<>
			<PageHeader
				title={t("payments.title")}
				description={t("payments.description")}
			/>
			<Card>
				<PagedTable
					label={t("payments.title")}
					query={ordersQuery}
					columns={columns}
					empty={
						<EmptyState
							illustration="card"
							title={t("payments.emptyTitle")}
							message={t("payments.emptyMessage")}
						/>
					}
				/>
			</Card>
		</>
	);
};

export default PaymentsPage;
