import { REVIEW_BONUS_POINTS } from "@hanjari/functions/domain/points";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useOwnReview } from "../../../queries/reviews";
import { formatPoints } from "../../../utils/formatters";
import Button from "../../common/Button";
import Footer from "../../common/Footer";

/** Shown once `session` is closed, until the guest has reviewed the visit. */
const WriteReviewFooter = ({ session: { reservationId, closedAt } }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { data: review } = useOwnReview(reservationId);
	if (closedAt === null || review !== null) return null;

	return (
		<Footer>
			<Button
				label={t("reviewComposer.open", {
					points: formatPoints(REVIEW_BONUS_POINTS),
				})}
				onPress={() => navigation.navigate("ReviewComposer", { reservationId })}
			/>
		</Footer>
	);
};

export default WriteReviewFooter;
