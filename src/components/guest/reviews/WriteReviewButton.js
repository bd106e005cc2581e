import { REVIEW_BONUS_POINTS } from "@hanjari/functions/domain/points";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { formatPoints } from "../../../utils/formatters";
import Button from "../../common/Button";

const WriteReviewButton = ({ reservationId }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<Button
			label={t("reviewComposer.open", {
				points: formatPoints(REVIEW_BONUS_POINTS),
			})}
			icon="star"
			onPress={() => navigation.navigate("ReviewComposer", { reservationId })}
		/>
	);
};

export default WriteReviewButton;
