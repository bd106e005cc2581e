import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SPACING } from "../../../utils/styles/theme";
import AppText from "../../common/AppText";
import Card from "../../common/Card";
import Illustration from "../../common/Illustration";
import ListRow from "../../common/ListRow";
import ScrollContent from "../../common/ScrollContent";
import Stack from "../../common/Stack";

const ILLUSTRATION_BY_EXAMPLE = {
	izakaya: "sake",
	wine: "wine",
	makgeolli: "pancake",
	negation: "noodles",
};

const SearchExamples = ({ onSelect }) => {
	const { t } = useTranslation();
	return (
		<ScrollContent keyboardDismissMode="on-drag">
			<Stack gap="xs" style={styles.introduction}>
				<AppText variant="title" role="heading">
					{t("search.introTitle")}
				</AppText>
				<AppText color="onSurfaceVariant">{t("search.introMessage")}</AppText>
			</Stack>
			<Card isList>
				{Object.entries(ILLUSTRATION_BY_EXAMPLE).map(([name, illustration]) => {
					const example = t(`search.examples.${name}`);
					return (
						<ListRow
							key={name}
							leading={<Illustration name={illustration} size={28} />}
							title={example}
							onPress={() => onSelect(example)}
						/>
					);
				})}
			</Card>
		</ScrollContent>
	);
};

const styles = StyleSheet.create({
	introduction: { paddingTop: SPACING.md },
});

export default SearchExamples;
