import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IoAdd } from "react-icons/io5";
import Button from "../components/common/Button.jsx";
import Card from "../components/common/Card.jsx";
import EmptyState from "../components/common/EmptyState.jsx";
import QueryContent from "../components/common/QueryContent.jsx";
import PageHeader from "../components/layout/PageHeader.jsx";
import FaqDialog from "../components/support/FaqDialog.jsx";
import FaqTable from "../components/support/FaqTable.jsx";
import { useFaqs } from "../queries/faqs.js";

const FaqsPage = () => {
	const { t } = useTranslation();
	const faqsQuery = useFaqs();
	const [dialogProps, setDialogProps] = useState(null);

	return (
		<>
			<PageHeader
				title={t("sections.faqs")}
				description={t("faqs.description")}
			>
				<Button
					variant="primary"
					icon={IoAdd}
					onClick={() => setDialogProps({})}
				>
					{t("faqs.add")}
				</Button>
			</PageHeader>
			<Card>
				<QueryContent
					query={faqsQuery}
					empty={
						<EmptyState
							illustration="speechBubble"
							title={t("faqs.emptyTitle")}
							message={t("faqs.emptyMessage")}
						/>
					}
				>
					{(faqs) => (
						<FaqTable faqs={faqs} onEdit={(faq) => setDialogProps({ faq })} />
					)}
				</QueryContent>
			</Card>
			{dialogProps && (
				<FaqDialog {...dialogProps} onClose={() => setDialogProps(null)} />
			)}
		</>
	);
};

export default FaqsPage;
