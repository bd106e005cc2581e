import { Language } from "@hanjari/functions/domain/enums";
import { useTranslation } from "react-i18next";
import { IoCreateOutline } from "react-icons/io5";
import { useDeleteFaq, useReorderFaqs } from "../../queries/faqs.js";
import DeleteButton from "../common/DeleteButton.jsx";
import ErrorNotice from "../common/ErrorNotice.jsx";
import Excerpt from "../common/Excerpt.jsx";
import IconButton from "../common/IconButton.jsx";
import ReorderButtons from "../common/ReorderButtons.jsx";
import Table from "../common/Table.jsx";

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

	const renderActions = (faq) => {
		const name =
			i18n.language === Language.KOREAN ? faq.question : faq.questionEn;
		return (
			<>
				<ReorderButtons
					ids={faqs.map(({ id }) => id)}
					id={faq.id}
					name={name}
					isBusy={reorderFaqs.isPending}
					onReorder={(faqIds) => reorderFaqs.mutate({ faqIds })}
				/>
				<IconButton
					icon={IoCreateOutline}
					label={t("common.editNamed", { name })}
					onClick={() => onEdit(faq)}
				/>
				<DeleteButton
					name={name}
					message={t("faqs.deleteMessage")}
					mutation={deleteFaq}
					variables={{ faqId: faq.id }}
				/>
			</>
		);
	};

	return (
		<>
			<ErrorNotice error={reorderFaqs.error} />
			<Table
				label={t("sections.faqs")}
				columns={columns}
				rows={faqs}
				renderActions={renderActions}
			/>
		</>
	);
};

export default FaqTable;
