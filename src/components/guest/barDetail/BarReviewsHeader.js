import { REVIEW_BONUS_POINTS } from "@hanjari/functions/domain/points";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatPoints } from "../../../utils/formatters";
import { SPACING } from "../../../utils/styles/theme";
import EmptyState from "../../common/EmptyState";
import QueryFallback from "../../common/QueryFallback";
import IconCaption from "../IconCaption";

/** Stands above the review rows, or in their place while there are none. */
const BarReviewsHeader = ({ bar, reviewsQuery }) => {
	const { t } = useTranslation();

	if (!reviewsQuery.data) return <QueryFallback query={reviewsQuery} />;
	if (reviewsQuery.data.length === 0) {
		return (
			<EmptyState
				illustration="star"
				title={t("barDetail.emptyReviewsTitle")}
				message={t("barDetail.emptyReviewsMessage", {
					points: formatPoints(REVIEW_BONUS_POINTS),
				})}
			/>
		);
	}
	return (
		<View style={styles.summary}>
			<IconCaption
				icon="shield-checkmark-outline"
				text={t("barDetail.reviewCount", { count: bar.reviewCount })}
			/>
		</View>
	);
};

const styles = StyleSheet.create({
	summary: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.lg },
});

export default BarReviewsHeader;
