import { REVIEW_BONUS_POINTS } from "@hanjari/functions/domain/points";
import { useTranslation } from "react-i18next";
import EmptyState from "../../components/common/EmptyState";
import QueryList from "../../components/common/QueryList";
import Screen from "../../components/common/Screen";
import ScreenHeader from "../../components/common/ScreenHeader";
import OwnReviewCard from "../../components/guest/reviews/OwnReviewCard";
import { useOwnReviews } from "../../queries/reviews";
import { formatPoints } from "../../utils/formatters";

const MyReviewsScreen = ({ navigation }) => {
	const { t } = useTranslation();
	const reviewsQuery = useOwnReviews();

	return (
		<Screen header={<ScreenHeader title={t("myReviews.title")} />}>
			<QueryList
				query={reviewsQuery}
				renderItem={({ item }) => <OwnReviewCard review={item} />}
				emptyState={
					<EmptyState
						illustration="star"
						title={t("myReviews.emptyTitle")}
						message={t("myReviews.emptyMessage", {
							points: formatPoints(REVIEW_BONUS_POINTS),
						})}
						actionLabel={t("myReviews.openReservations")}
						onAction={() =>
							navigation.popTo("GuestTabs", { screen: "Reservations" })
						}
					/>
				}
			/>
		</Screen>
	);
};

export default MyReviewsScreen;
