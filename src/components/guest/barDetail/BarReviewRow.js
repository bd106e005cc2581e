import { ReviewReportReason } from "@hanjari/functions/domain/enums";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useReportReview } from "../../../queries/publicReviews";
import { SPACING, useStyles } from "../../../utils/styles/theme";
import { showSuccessToast } from "../../../utils/toast";
import IconButton from "../../common/IconButton";
import ReviewContent from "../../common/ReviewContent";
import { useOptionSheet } from "../../common/useOptionSheet";

const BarReviewRow = ({ review }) => {
	const { t } = useTranslation();
	const styles = useStyles(createStyles);
	const showOptions = useOptionSheet();
	const { mutate: reportReview } = useReportReview();

	const sendReport = (reason) =>
		reportReview(
			{ publicReviewId: review.id, reason },
			{ onSuccess: () => showSuccessToast(t("reviewReport.sent")) },
		);

	const showReasonOptions = () =>
		showOptions({
			title: t("reviewReport.title"),
			values: Object.values(ReviewReportReason),
			formatValue: (reason) => t(`reviewReport.reasons.${reason}`),
			onSelect: sendReport,
		});

	const reportButton = (
		<IconButton
			icon="flag-outline"
			size={18}
			color="outline"
			label={t("reviewReport.action")}
			onPress={showReasonOptions}
			style={styles.reportButton}
		/>
	);

	return (
		<View style={styles.row}>
			<ReviewContent review={review} action={reportButton} />
		</View>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		row: {
			marginHorizontal: SPACING.gutter,
			paddingVertical: SPACING.lg,
			borderBottomWidth: 1,
			borderColor: colors.border,
		},
		reportButton: { marginRight: -SPACING.md },
	});

export default BarReviewRow;
