import { InquiryStatus } from "@hanjari/functions/domain/enums";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../components/common/Button.jsx";
import Card from "../components/common/Card.jsx";
import EmptyState from "../components/common/EmptyState.jsx";
import Excerpt from "../components/common/Excerpt.jsx";
import PagedTable from "../components/common/PagedTable.jsx";
import SegmentedControl from "../components/common/SegmentedControl.jsx";
import PageHeader from "../components/layout/PageHeader.jsx";
import MemberLookupLink from "../components/members/MemberLookupLink.jsx";
import InquiryDialog from "../components/support/InquiryDialog.jsx";
import { useInquiries } from "../queries/inquiries.js";
import { formatDayAndTime } from "../utils/formatters.js";
import { createChoiceFilter, useUrlFilters } from "../utils/useUrlFilters.js";

const STATUSES = Object.values(InquiryStatus);

const InquiriesPage = () => {
	const { t } = useTranslation();
	const [{ status }, changeFilters] = useUrlFilters({
		status: createChoiceFilter(STATUSES),
	});
	const inquiriesQuery = useInquiries(status);
	const [selectedInquiry, setSelectedInquiry] = useState(null);

	const columns = [
		{
			header: t("inquiries.inquiry"),
			className: "wrapping",
			renderCell: ({ subject, body }) => (
				<Excerpt title={subject} text={body} />
			),
		},
		{
			header: t("inquiries.author"),
			renderCell: ({ userId }) => <MemberLookupLink userId={userId} />,
		},
		{
			header: t("inquiries.receivedAt"),
			renderCell: ({ createdAt }) => formatDayAndTime(createdAt),
		},
	];

	const renderActions = (inquiry) => (
		<Button onClick={() => setSelectedInquiry(inquiry)}>
			{t(`inquiries.actions.${inquiry.status}`)}
		</Button>
	);

	return (
		<>
			<PageHeader
				title={t("sections.inquiries")}
				description={t("inquiries.description")}
			/>
			<Card>
				<SegmentedControl
					label={t("common.status")}
					options={STATUSES}
					getOptionLabel={(value) => t(`inquiries.statuses.${value}`)}
					value={status}
					onChange={(value) => changeFilters({ status: value })}
				/>
				<PagedTable
					label={t("sections.inquiries")}
					query={inquiriesQuery}
					columns={columns}
					renderActions={renderActions}
					empty={
						<EmptyState
							illustration="inbox"
							title={t(`inquiries.emptyTitles.${status}`)}
							message={t("inquiries.emptyMessage")}
						/>
					}
				/>
			</Card>
			{selectedInquiry && (
				<InquiryDialog
					inquiry={selectedInquiry}
					onClose={() => setSelectedInquiry(null)}
				/>
			)}
		</>
	);
};

export default InquiriesPage;
