import { useTranslation } from "react-i18next";
import EmptyState from "../../components/common/EmptyState";
import ListSkeleton from "../../components/common/ListSkeleton";
import QueryFallback from "../../components/common/QueryFallback";
import Screen from "../../components/common/Screen";
import ScreenHeader from "../../components/common/ScreenHeader";
import ReviewReplyForm from "../../components/owner/hub/ReviewReplyForm";
import { usePublicReview } from "../../queries/barReviews";

const ReviewReplyScreen = ({ navigation, route }) => {
	const { t } = useTranslation();
	const reviewQuery = usePublicReview(route.params.publicReviewId);
	const review = reviewQuery.data;

	return (
		<Screen header={<ScreenHeader title={t("owner.reviews.reply")} />}>
			{review === undefined && (
				<QueryFallback
					query={reviewQuery}
					skeleton={<ListSkeleton rowCount={2} />}
				/>
			)}
			{review === null && (
				<EmptyState
					illustration="speechBubble"
					title={t("owner.reviews.hidden")}
					actionLabel={t("common.back")}
					onAction={navigation.goBack}
				/>
			)}
			{review && <ReviewReplyForm review={review} />}
		</Screen>
	);
};

export default ReviewReplyScreen;
