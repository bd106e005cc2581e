import { Language } from "@hanjari/functions/domain/enums";
import { useTranslation } from "react-i18next";
import { useDeleteFaq, useReorderFaqs } from "../../queries/faqs.js";
import Excerpt from "../common/Excerpt.jsx";
import OrderedTable from "../common/OrderedTable.jsx";

const FaqTable = ({ faqs, onEdit }) => {
	const { t, i18n } = useTranslation();
	const reorderFaqs = useReorderFaqs();
	const deleteFaq = useDeleteFaq();

	const columns = [
		{
			header: t("faqs.korean"),
			className: "wrapping",
			renderCell: (faq) => <Excerpt title={faq.question} text={faq.answer} />,
		},
		{
			header: t("faqs.english"),
			className: "wrapping",
			renderCell: (faq) => (
				<Excerpt title={faq.questionEn} text={faq.answerEn} />
			),
		},
	];

	const getQuestion = (faq) =>
		i18n.language === Language.KOREAN ? faq.question : faq.questionEn;

	return (
		<OrderedTable
			label={t("sections.faqs")}
			columns={columns}
			rows={faqs}
			getRowName={getQuestion}
			reorderMutation={reorderFaqs}
			deleteMutation={deleteFaq}
			deleteMessage={t("faqs.deleteMessage")}
			onEdit={onEdit}
		/>
	);
};

export default FaqTable;
