import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useOwnReview } from "../../../queries/reviews";
import Card from "../../common/Card";
import ListRow from "../../common/ListRow";
import ReviewContent from "../../common/ReviewContent";

const CompletedVisitDetails = ({ reservationId }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { data: review } = useOwnReview(reservationId);

	return (
		<>
			<Card isList>
				<ListRow
					icon="receipt-outline"
					title={t("reservationDetail.receipt")}
					onPress={() => navigation.navigate("Receipt", { reservationId })}
				/>
			</Card>
			{review && (
				<Card>
					<ReviewContent
						review={review}
						title={t("reservationDetail.ownReview")}
					/>
				</Card>
			)}
		</>
	);
};

export default CompletedVisitDetails;
