import { ReviewReportStatus } from "@hanjari/functions/domain/enums";
import { useTranslation } from "react-i18next";
import { useResolveReviewReport } from "../../queries/reviewReports.js";
import ConfirmButton from "../common/ConfirmButton.jsx";

const ReviewReportActions = ({ report: { id, status } }) => {
	const { t } = useTranslation();
	const resolveReport = useResolveReviewReport();
	if (status === ReviewReportStatus.HIDDEN) return null;

	return (
		<>
			{status === ReviewReportStatus.OPEN && (
				<ConfirmButton
					label={t("reviews.keep")}
					title={t("reviews.keepTitle")}
					message={t("reviews.keepMessage")}
					successMessage={t("reviews.kept")}
					mutation={resolveReport}
					variables={{ publicReviewId: id, shouldHide: false }}
				/>
			)}
			<ConfirmButton
				label={t("reviews.hide")}
				title={t("reviews.hideTitle")}
				message={t("reviews.hideMessage")}
				successMessage={t("reviews.hidden")}
				isDestructive
				mutation={resolveReport}
				variables={{ publicReviewId: id, shouldHide: true }}
			/>
		</>
	);
};

export default ReviewReportActions;
