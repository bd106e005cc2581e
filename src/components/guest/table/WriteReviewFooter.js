import { useOwnReview } from "../../../queries/reviews";
import Footer from "../../common/Footer";
import WriteReviewButton from "../reviews/WriteReviewButton";

/** Shown once `session` is closed, until the guest has reviewed the visit. */
const WriteReviewFooter = ({ session: { reservationId, closedAt } }) => {
	const { data: review } = useOwnReview(reservationId);
	if (closedAt === null || review !== null) return null;

	return (
		<Footer>
			<WriteReviewButton reservationId={reservationId} />
		</Footer>
	);
};

export default WriteReviewFooter;
