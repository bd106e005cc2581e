import { faqSchema } from "@hanjari/functions/domain/faqs";
import { useTranslation } from "react-i18next";
import { useSaveFaq } from "../../queries/faqs.js";
import FormDialog from "../form/FormDialog.jsx";
import FormField from "../form/FormField.jsx";
import { useRecordEdit } from "../form/useRecordEdit.js";

const EMPTY_VALUES = { question: "", answer: "", questionEn: "", answerEn: "" };

const FaqDialog = ({ faq, onClose }) => {
	const { t } = useTranslation();
	const saveFaq = useSaveFaq();
	const { id, initialValues, toEdit } = useRecordEdit(faq, EMPTY_VALUES);

	return (
		<FormDialog
			title={t(faq ? "faqs.edit" : "faqs.add")}
			isWide
			schema={faqSchema}
			initialValues={initialValues}
			mutation={saveFaq}
			toPayload={(values) => ({ faqId: id, ...toEdit(values) })}
			onClose={onClose}
		>
			<div className="columns">
				<div className="stack">
					<FormField name="question" lang="ko" label={t("faqs.question")} />
					<FormField
						name="answer"
						lang="ko"
						as="textarea"
						rows={8}
						label={t("faqs.answer")}
					/>
				</div>
				<div className="stack">
					<FormField name="questionEn" lang="en" label={t("faqs.questionEn")} />
					<FormField
						name="answerEn"
						lang="en"
						as="textarea"
						rows={8}
						label={t("faqs.answerEn")}
					/>
				</div>
			</div>
		</FormDialog>
	);
};

export default FaqDialog;
