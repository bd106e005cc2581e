import { MAX_REVIEW_LENGTH } from "@hanjari/functions/domain/limits";
import { reviewReplySchema } from "@hanjari/functions/domain/reviews";
import { useFormik } from "formik";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { useReplyToReview } from "../../../queries/publicReviews";
import { getFormErrors } from "../../../utils/formValidation";
import Button from "../../common/Button";
import Card from "../../common/Card";
import DiscardGuard from "../../common/DiscardGuard";
import FormContent from "../../common/FormContent";
import FormField from "../../common/FormField";
import ReviewContent from "../../common/ReviewContent";
import { useExitAfterSave } from "../../common/useExitAfterSave";

const formSchema = object({ reply: reviewReplySchema });

const ReviewReplyForm = ({ review }) => {
	const { t } = useTranslation();
	const { mutate: saveReply, isPending, isSuccess } = useReplyToReview();
	const form = useFormik({
		initialValues: { reply: review.reply ?? "" },
		validate: (values) => getFormErrors(formSchema, values),
		onSubmit: ({ reply }) => saveReply({ publicReviewId: review.id, reply }),
	});

	useExitAfterSave(isSuccess);

	const footer = (
		<Button
			label={t("owner.reviews.submit")}
			isLoading={isPending || isSuccess}
			onPress={form.submitForm}
		/>
	);

	return (
		<>
			<FormContent footer={footer}>
				<Card>
					<ReviewContent review={{ ...review, reply: null }} />
				</Card>
				<FormField
					form={form}
					name="reply"
					label={t("owner.reviews.replyLabel")}
					placeholder={t("owner.reviews.replyPlaceholder")}
					hint={t("owner.reviews.replyHint")}
					characterLimit={MAX_REVIEW_LENGTH}
					multiline
				/>
			</FormContent>
			<DiscardGuard hasUnsavedInput={form.dirty && !isSuccess} />
		</>
	);
};

export default ReviewReplyForm;
