import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatInstant } from "../../utils/formatters";
import { RADIUS, SPACING, useStyles } from "../../utils/styles/theme";
import AppText from "./AppText";
import Caption from "./Caption";
import RatingStars from "./RatingStars";
import Row from "./Row";
import Stack from "./Stack";

/** A review with the owner's reply. `title` replaces the author's masked name. */
const ReviewContent = ({ review, title, action }) => {
	const { t } = useTranslation();
	const styles = useStyles(createStyles);
	return (
		<Stack gap="sm">
			<Row gap="sm">
				<Stack isFlexible>
					<AppText variant="bodyStrong">
						{title ?? review.authorName ?? t("common.formerMember")}
					</AppText>
					<Row gap="sm" isWrapping>
						<RatingStars rating={review.rating} />
						<Caption>{formatInstant(review.createdAt, "fullDate")}</Caption>
					</Row>
				</Stack>
				{action}
			</Row>
			<AppText>{review.text}</AppText>
			{Boolean(review.reply) && (
				<Stack gap="xs" style={styles.reply}>
					<AppText variant="captionStrong" color="primary">
						{t("common.ownerReply")}
					</AppText>
					<AppText variant="caption">{review.reply}</AppText>
				</Stack>
			)}
		</Stack>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		reply: {
			padding: SPACING.md,
			borderRadius: RADIUS.sm,
			backgroundColor: colors.surfaceVariant,
		},
	});

export default ReviewContent;
