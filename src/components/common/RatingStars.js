import { MAX_RATING } from "@hanjari/functions/domain/reviews";
import { range } from "es-toolkit";
import { useTranslation } from "react-i18next";
import Icon from "./Icon";
import Row from "./Row";

const RatingStars = ({ rating, size = 14 }) => {
	const { t } = useTranslation();
	return (
		<Row accessible role="img" aria-label={t("common.rating", { rating })}>
			{range(MAX_RATING).map((index) => (
				<Icon
					key={index}
					name="star"
					size={size}
					color={index < rating ? "star" : "border"}
				/>
			))}
		</Row>
	);
};

export default RatingStars;
