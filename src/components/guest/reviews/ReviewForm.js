import {
	MAX_REVIEW_LENGTH,
	MIN_REVIEW_LENGTH,
} from "@hanjari/functions/domain/limits";
import { REVIEW_BONUS_POINTS } from "@hanjari/functions/domain/points";
import { reviewSchema } from "@hanjari/functions/domain/reviews";
import { useFormik } from "formik";
import { useTranslation } from "react-i18next";
import { formatDayAndTime, formatPoints } from "../../../utils/formatters";
import { getFormErrors } from "../../../utils/formValidation";
import AppText from "../../common/AppText";
import BarPhoto from "../../common/BarPhoto";
import Button from "../../common/Button";
import Caption from "../../common/Caption";
import Card from "../../common/Card";
import DiscardGuard from "../../common/DiscardGuard";
import Divider from "../../common/Divider";
import FormContent from "../../common/FormContent";
import FormField from "../../common/FormField";
import Row from "../../common/Row";
import Stack from "../../common/Stack";
import IconCaption from "../IconCaption";
import RatingInput from "./RatingInput";

/** `submission` is the useSubmitReview mutation. */
const ReviewForm = ({ reservation, submission }) => {
	const { t } = useTranslation();
	const form = useFormik({
		initialValues: { rating: 0, text: "" },
		validate: (values) => getFormErrors(reviewSchema, values),
		onSubmit: (values) => submission.mutate({ reservation, values }),
	});
	const isRatingMissing = form.touched.rating && form.errors.rating;

	const footer = (
		<Button
			label={t("reviewComposer.submit", {
				points: formatPoints(REVIEW_BONUS_POINTS),
			})}
			isLoading={submission.isPending}
			onPress={form.submitForm}
		/>
	);

	return (
		<FormContent footer={footer}>
			<Card>
				<Row gap="md">
					<BarPhoto photoId={reservation.barPhotoId} size={48} />
					<Stack isFlexible accessible>
						<AppText variant="subtitle">{reservation.barName}</AppText>
						<Caption>{formatDayAndTime(reservation.startAt)}</Caption>
					</Stack>
				</Row>
				<Divider />
				<AppText variant="title" align="center" role="heading">
					{t("reviewComposer.question")}
				</AppText>
				<RatingInput
					rating={form.values.rating}
					error={isRatingMissing && t("reviewComposer.ratingRequired")}
					onChange={(rating) => form.setFieldValue("rating", rating)}
				/>
			</Card>
			<FormField
				form={form}
				name="text"
				label={t("reviewComposer.text")}
				placeholder={t("reviewComposer.placeholder")}
				hint={t("reviewComposer.hint", { minLength: MIN_REVIEW_LENGTH })}
				characterLimit={MAX_REVIEW_LENGTH}
				multiline
			/>
			<IconCaption icon="eye-off-outline" text={t("reviewComposer.privacy")} />
			<DiscardGuard hasUnsavedInput={form.values.text !== ""} />
		</FormContent>
	);
};

export default ReviewForm;
