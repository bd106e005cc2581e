import { ReviewStatus } from "@hanjari/functions/domain/enums";
import { useTranslation } from "react-i18next";
import Badge from "../../common/Badge";
import Card from "../../common/Card";
import ReviewContent from "../../common/ReviewContent";

const OwnReviewCard = ({ review }) => {
	const { t } = useTranslation();
	// The server adds `barName` a moment after the review is written.
	const title = review.barName ?? t("reviewComposer.text");
	return (
		<Card>
			<ReviewContent
				review={review}
				title={title}
				action={
					review.status === ReviewStatus.HIDDEN && (
						<Badge label={t("myReviews.hidden")} tone="warning" />
					)
				}
			/>
		</Card>
	);
};

export default OwnReviewCard;
