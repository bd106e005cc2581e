import { ReservationStatus } from "@hanjari/functions/domain/enums";
import { REVIEW_BONUS_POINTS } from "@hanjari/functions/domain/points";
import { useTranslation } from "react-i18next";
import EmptyState from "../../components/common/EmptyState";
import ListSkeleton from "../../components/common/ListSkeleton";
import Notice from "../../components/common/Notice";
import QueryFallback from "../../components/common/QueryFallback";
import Screen from "../../components/common/Screen";
import ScreenHeader from "../../components/common/ScreenHeader";
import ScrollContent from "../../components/common/ScrollContent";
import OwnReviewCard from "../../components/guest/reviews/OwnReviewCard";
import ReviewForm from "../../components/guest/reviews/ReviewForm";
import { combineQueries } from "../../queries/combineQueries";
import { useReservation } from "../../queries/reservations";
import { useOwnReview, useSubmitReview } from "../../queries/reviews";
import { formatPoints } from "../../utils/formatters";

const ReviewComposer = ({ reservationId, onDone }) => {
	const { t } = useTranslation();
	const submission = useSubmitReview();
	const visitQuery = combineQueries({
		reservation: useReservation(reservationId),
		review: useOwnReview(reservationId),
	});
	if (!visitQuery.data) {
		return (
			<QueryFallback
				query={visitQuery}
				skeleton={<ListSkeleton rowCount={2} thumbnailSize={48} />}
			/>
		);
	}

	const { reservation, review } = visitQuery.data;
	if (submission.isSuccess) {
		return (
			<EmptyState
				illustration="confetti"
				title={t("reviewComposer.thanksTitle", {
					points: formatPoints(REVIEW_BONUS_POINTS),
				})}
				message={t("reviewComposer.thanksMessage")}
				actionLabel={t("reviewComposer.done")}
				onAction={onDone}
			/>
		);
	}
	// The listener can report the new review before its own submission resolves.
	if (review && !submission.isPending) {
		return (
			<ScrollContent>
				<Notice icon="checkmark-circle" title={t("errors.REVIEW_EXISTS")} />
				<OwnReviewCard review={review} />
			</ScrollContent>
		);
	}
	if (reservation.status !== ReservationStatus.COMPLETED) {
		return (
			<EmptyState
				illustration="hourglass"
				title={t("reviewComposer.notCompletedTitle")}
				message={t("reviewComposer.notCompletedMessage")}
			/>
		);
	}
	return <ReviewForm reservation={reservation} submission={submission} />;
};

const ReviewComposerScreen = ({ navigation, route }) => {
	const { t } = useTranslation();
	const { reservationId } = route.params;
	return (
		<Screen header={<ScreenHeader title={t("reviewComposer.title")} />}>
			<ReviewComposer
				key={reservationId}
				reservationId={reservationId}
				onDone={navigation.goBack}
			/>
		</Screen>
	);
};

export default ReviewComposerScreen;
