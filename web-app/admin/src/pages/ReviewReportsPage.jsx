import { ReviewReportStatus } from "@hanjari/functions/domain/enums";
import { countBy } from "es-toolkit";
import { useTranslation } from "react-i18next";
import Badge from "../components/common/Badge.jsx";
import Card from "../components/common/Card.jsx";
import EmptyState from "../components/common/EmptyState.jsx";
import PagedTable from "../components/common/PagedTable.jsx";
import SegmentedControl from "../components/common/SegmentedControl.jsx";
import PageHeader from "../components/layout/PageHeader.jsx";
import ReportedReview from "../components/support/ReportedReview.jsx";
import ReviewReportActions from "../components/support/ReviewReportActions.jsx";
import { useReviewReports } from "../queries/reviewReports.js";
import { formatDayAndTime } from "../utils/formatters.js";
import { createChoiceFilter, useUrlFilters } from "../utils/useUrlFilters.js";

const STATUSES = Object.values(ReviewReportStatus);

const ReviewReportsPage = () => {
	const { t } = useTranslation();
	const [{ status }, changeFilters] = useUrlFilters({
		status: createChoiceFilter(STATUSES),
	});
	const reportsQuery = useReviewReports(status);

	const renderReasons = ({ reports }) => (
		<div className="row">
			{Object.entries(countBy(reports, ({ reason }) => reason)).map(
				([reason, reportCount]) => (
					<Badge
						key={reason}
						tone="warning"
					>{`${t(`reviews.reasons.${reason}`)} × ${reportCount}`}</Badge>
				),
			)}
		</div>
	);

	const columns = [
		{
			header: t("reviews.review"),
			className: "wrapping",
			renderCell: (report) => <ReportedReview report={report} />,
		},
		{ header: t("reviews.reason"), renderCell: renderReasons },
		{
			header: t("reviews.reportedAt"),
			renderCell: ({ reportedAt }) => formatDayAndTime(reportedAt),
		},
	];

	return (
		<>
			<PageHeader
				title={t("reviews.title")}
				description={t("reviews.description")}
			/>
			<Card>
				<SegmentedControl
					label={t("common.status")}
					options={STATUSES}
					getOptionLabel={(value) => t(`reviews.statuses.${value}`)}
					value={status}
					onChange={(value) => changeFilters({ status: value })}
				/>
				<PagedTable
					label={t("reviews.title")}
					query={reportsQuery}
					columns={columns}
					renderActions={(report) => <ReviewReportActions report={report} />}
					empty={
						<EmptyState
							illustration="star"
							title={t(`reviews.emptyTitles.${status}`)}
							message={t("reviews.emptyMessage")}
						/>
					}
				/>
			</Card>
		</>
	);
};

export default ReviewReportsPage;
