import { InquiryStatus } from "@hanjari/functions/domain/enums";
import { inquiryTextSchema } from "@hanjari/functions/domain/inquiries";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { useAnswerInquiry } from "../../queries/inquiries.js";
import Button from "../common/Button.jsx";
import Dialog from "../common/Dialog.jsx";
import FormDialog from "../form/FormDialog.jsx";
import FormField from "../form/FormField.jsx";

const schema = object({ answer: inquiryTextSchema });

const InquiryDialog = ({ inquiry, onClose }) => {
	const { t } = useTranslation();
	const answerInquiry = useAnswerInquiry();
	const question = (
		<blockquote className="summary-panel user-text">{inquiry.body}</blockquote>
	);

	if (inquiry.status === InquiryStatus.ANSWERED) {
		return (
			<Dialog title={inquiry.subject} isWide onClose={onClose}>
				{question}
				<div className="field">
					<h3 className="field-label">{t("inquiries.answerLabel")}</h3>
					<p className="user-text">{inquiry.answer}</p>
				</div>
				<footer>
					<Button onClick={onClose}>{t("common.close")}</Button>
				</footer>
			</Dialog>
		);
	}

	return (
		<FormDialog
			title={inquiry.subject}
			isWide
			schema={schema}
			initialValues={{ answer: "" }}
			mutation={answerInquiry}
			toPayload={({ answer }) => ({ inquiryId: inquiry.id, answer })}
			submitLabel={t("inquiries.send")}
			successMessage={t("inquiries.sent")}
			onClose={onClose}
		>
			{question}
			<FormField
				name="answer"
				as="textarea"
				rows={7}
				label={t("inquiries.answerLabel")}
				hint={t("inquiries.answerHint")}
			/>
		</FormDialog>
	);
};

export default InquiryDialog;
