import { useTranslation } from "react-i18next";
import Card from "../components/common/Card.jsx";
import PageHeader from "../components/layout/PageHeader.jsx";
import CounterTile from "../components/overview/CounterTile.jsx";
import DayReservationsTable from "../components/reservations/DayReservationsTable.jsx";
import { useToday } from "../queries/clock.js";
import { useOpenInquiryCount } from "../queries/inquiries.js";
import { useUnsettledOrderCount } from "../queries/payments.js";
import { useDayReservationCount } from "../queries/reservations.js";
import { useOpenReviewReportCount } from "../queries/reviewReports.js";
import { formatDate } from "../utils/formatters.js";

const OverviewPage = () => {
	const { t } = useTranslation();
	const today = useToday();
	const inquiryCountQuery = useOpenInquiryCount();
	const reportCountQuery = useOpenReviewReportCount();
	const reservationCountQuery = useDayReservationCount(today);
	const orderCountQuery = useUnsettledOrderCount();

	return (
		<>
			<PageHeader
				title={t("sections.overview")}
				description={formatDate(today)}
			/>
			<div className="counter-grid">
				<CounterTile
					to="/inquiries"
					illustration="speechBubble"
					label={t("overview.openInquiries")}
					query={inquiryCountQuery}
				/>
				<CounterTile
					to="/reviews"
					illustration="star"
					label={t("reviews.title")}
					query={reportCountQuery}
				/>
				<CounterTile
					to="/reservations"
					illustration="calendar"
					label={t("overview.todaysReservations")}
					query={reservationCountQuery}
				/>
				<CounterTile
					to="/payments"
					illustration="card"
					label={t("payments.title")}
					query={orderCountQuery}
				/>
			</div>
			<Card title={t("overview.todaysReservations")}>
				<DayReservationsTable date={today} />
			</Card>
		</>
	);
};

export default OverviewPage;
