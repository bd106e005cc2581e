import { getAverageRating } from "@hanjari/functions/domain/reviews";
import { useTranslation } from "react-i18next";
import AppText from "../../components/common/AppText";
import Button from "../../components/common/Button";
import Caption from "../../components/common/Caption";
import Card from "../../components/common/Card";
import EmptyState from "../../components/common/EmptyState";
import QueryList from "../../components/common/QueryList";
import RatingStars from "../../components/common/RatingStars";
import ReviewContent from "../../components/common/ReviewContent";
import Row from "../../components/common/Row";
import Screen from "../../components/common/Screen";
import ScreenHeader from "../../components/common/ScreenHeader";
import Stack from "../../components/common/Stack";
import { useOwnBar } from "../../context/owner/OwnBarContext";
import { usePublicReviews } from "../../queries/publicReviews";

const BarReviewsScreen = ({ navigation }) => {
	const { t } = useTranslation();
	const bar = useOwnBar();
	const reviewsQuery = usePublicReviews(bar.id);
	const averageRating = getAverageRating(bar);

	const ratingSummary = averageRating && (
		<Card>
			<Row gap="md">
				<AppText variant="display">{averageRating.toFixed(1)}</AppText>
				<Stack>
					<RatingStars rating={Math.round(averageRating)} size={16} />
					<Caption>
						{t("owner.reviews.count", { count: bar.reviewCount })}
					</Caption>
				</Stack>
			</Row>
		</Card>
	);

	const renderReview = ({ item: review }) => (
		<Card>
			<ReviewContent review={review} />
			<Button
				label={t(
					review.reply ? "owner.reviews.editReply" : "owner.reviews.reply",
				)}
				variant={review.reply ? "neutral" : "secondary"}
				isCompact
				onPress={() =>
					navigation.navigate("OwnerReviewReply", { publicReviewId: review.id })
				}
			/>
		</Card>
	);

	return (
		<Screen header={<ScreenHeader title={t("owner.reviews.title")} />}>
			<QueryList
				query={reviewsQuery}
				ListHeaderComponent={ratingSummary}
				emptyState={
					<EmptyState
						illustration="star"
						title={t("owner.reviews.emptyTitle")}
						message={t("owner.reviews.emptyMessage")}
					/>
				}
				renderItem={renderReview}
			/>
		</Screen>
	);
};

export default BarReviewsScreen;
