import { inquirySchema } from "@hanjari/functions/domain/inquiries";
import {
	MAX_INQUIRY_BODY_LENGTH,
	MAX_INQUIRY_SUBJECT_LENGTH,
} from "@hanjari/functions/domain/limits";
import { StackActions } from "@react-navigation/native";
import { useFormik } from "formik";
import { useTranslation } from "react-i18next";
import Button from "../../components/common/Button";
import DiscardGuard from "../../components/common/DiscardGuard";
import FormContent from "../../components/common/FormContent";
import FormField from "../../components/common/FormField";
import Screen from "../../components/common/Screen";
import ScreenHeader from "../../components/common/ScreenHeader";
import { useExitAfterSave } from "../../components/common/useExitAfterSave";
import { useSendInquiry } from "../../queries/support";
import { getFormErrors } from "../../utils/formValidation";

const INQUIRY_LIST_ACTION = StackActions.popTo("ContactUs", {
	tab: "inquiries",
});

const InquiryComposerScreen = () => {
	const { t } = useTranslation();
	const { mutate: sendInquiry, isPending, isSuccess } = useSendInquiry();
	const form = useFormik({
		initialValues: { subject: "", body: "" },
		validate: (values) => getFormErrors(inquirySchema, values),
		onSubmit: (values) => sendInquiry(values),
	});

	useExitAfterSave(isSuccess, INQUIRY_LIST_ACTION);

	const footer = (
		<Button
			label={t("support.submit")}
			isLoading={isPending || isSuccess}
			onPress={form.submitForm}
		/>
	);

	return (
		<Screen header={<ScreenHeader title={t("support.compose")} />}>
			<FormContent footer={footer}>
				<FormField
					form={form}
					name="subject"
					label={t("support.subject")}
					characterLimit={MAX_INQUIRY_SUBJECT_LENGTH}
				/>
				<FormField
					form={form}
					name="body"
					label={t("support.body")}
					placeholder={t("support.bodyPlaceholder")}
					hint={t("support.bodyHint")}
					characterLimit={MAX_INQUIRY_BODY_LENGTH}
					multiline
				/>
			</FormContent>
			<DiscardGuard hasUnsavedInput={form.dirty && !isSuccess} />
		</Screen>
	);
};

export default InquiryComposerScreen;
