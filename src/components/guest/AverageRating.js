import { getRoundedRating } from "@hanjari/functions/domain/barList";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatNumber } from "../../utils/formatters";
import AppText from "../common/AppText";
import Caption from "../common/Caption";
import Icon from "../common/Icon";
import Row from "../common/Row";

/** `shouldShowCount` gives the larger form that stands beside a bar's title. */
const AverageRating = ({ bar, shouldShowCount = false }) => {
	const { t } = useTranslation();
	const variant = shouldShowCount ? "subtitle" : "captionStrong";

	if (bar.reviewCount === 0) {
		return (
			<AppText variant="captionStrong" color="primary">
				{t("barCard.unrated")}
			</AppText>
		);
	}

	const rating = getRoundedRating(bar).toFixed(1);
	return (
		<Row style={styles.rating}>
			<Icon name="star" size={shouldShowCount ? 16 : 13} color="star" />
			<AppText variant={variant} aria-label={t("common.rating", { rating })}>
				{rating}
			</AppText>
			{shouldShowCount && (
				<Caption
					aria-label={t("barCard.reviewCount", { count: bar.reviewCount })}
				>
					{`(${formatNumber(bar.reviewCount)})`}
				</Caption>
			)}
		</Row>
	);
};

const styles = StyleSheet.create({
	rating: { gap: 3 },
});

export default AverageRating;
