import { Language } from "@hanjari/functions/domain/enums";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useFaqs } from "../../../queries/support";
import { SPACING } from "../../../utils/styles/theme";
import AppText from "../../common/AppText";
import Card from "../../common/Card";
import EmptyState from "../../common/EmptyState";
import Icon from "../../common/Icon";
import ListRow from "../../common/ListRow";
import QueryList from "../../common/QueryList";

const FaqCard = ({ faq }) => {
	const { i18n } = useTranslation();
	const [isExpanded, setIsExpanded] = useState(false);
	const isEnglish = i18n.language === Language.ENGLISH;

	return (
		<Card isList>
			<ListRow
				icon="help-circle-outline"
				color={isExpanded ? "primary" : "onSurface"}
				title={(isEnglish && faq.questionEn) || faq.question}
				trailing={
					<Icon
						name={isExpanded ? "chevron-up" : "chevron-down"}
						size={18}
						color="outline"
					/>
				}
				aria-expanded={isExpanded}
				onPress={() => setIsExpanded(!isExpanded)}
			/>
			{isExpanded && (
				<AppText color="onSurfaceVariant" style={styles.answer}>
					{(isEnglish && faq.answerEn) || faq.answer}
				</AppText>
			)}
		</Card>
	);
};

const FaqList = () => {
	const { t } = useTranslation();
	const faqsQuery = useFaqs();
	return (
		<QueryList
			query={faqsQuery}
			renderItem={({ item }) => <FaqCard faq={item} />}
			emptyState={
				<EmptyState
					illustration="speechBubble"
					title={t("support.emptyFaqsTitle")}
					message={t("support.emptyMessage")}
				/>
			}
		/>
	);
};

const styles = StyleSheet.create({
	answer: { paddingBottom: SPACING.md },
});

export default FaqList;
