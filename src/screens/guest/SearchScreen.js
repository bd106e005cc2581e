import { MAX_SEARCH_TEXT_LENGTH } from "@hanjari/functions/domain/limits";
import { isSearchTextTooLong } from "@hanjari/functions/domain/searchQuery";
import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import BackButton from "../../components/common/BackButton";
import EmptyState from "../../components/common/EmptyState";
import Row from "../../components/common/Row";
import Screen from "../../components/common/Screen";
import Stack from "../../components/common/Stack";
import { useBottomInset } from "../../components/common/useBottomInset";
import SearchChips from "../../components/guest/discovery/SearchChips";
import SearchExamples from "../../components/guest/discovery/SearchExamples";
import SearchInput from "../../components/guest/discovery/SearchInput";
import SearchResults from "../../components/guest/discovery/SearchResults";
import { useSearchCriteria } from "../../components/guest/discovery/useSearchCriteria";
import { SPACING, useStyles } from "../../utils/styles/theme";

const SearchScreen = () => {
	const { t } = useTranslation();
	const styles = useStyles(createStyles);
	const bottomInset = useBottomInset();
	const [typedText, setTypedText] = useState("");
	// The field shows each keystroke before the results follow it.
	const text = useDeferredValue(typedText.trim());
	const { criteria, editCriteria } = useSearchCriteria(text);
	const isTooLong = isSearchTextTooLong(text);
	const hasQuery = text !== "" && !isTooLong;

	const selectExample = (example) => {
		Keyboard.dismiss();
		setTypedText(example);
	};

	const header = (
		<>
			<Row style={styles.searchRow}>
				<BackButton />
				<Stack isFlexible>
					<SearchInput
						isAiSearch
						autoFocus
						label={t("search.label")}
						placeholder={t("search.placeholder")}
						value={typedText}
						onChangeText={setTypedText}
					/>
				</Stack>
			</Row>
			{hasQuery && <SearchChips criteria={criteria} onEdit={editCriteria} />}
		</>
	);

	return (
		<Screen header={header} background="surface">
			<KeyboardAvoidingView behavior="padding" style={styles.body}>
				{text === "" && <SearchExamples onSelect={selectExample} />}
				{isTooLong && (
					<EmptyState
						illustration="speechBubble"
						title={t("search.tooLongTitle")}
						message={t("validation.maxLength", {
							maxLength: MAX_SEARCH_TEXT_LENGTH,
						})}
					/>
				)}
				{hasQuery && <SearchResults text={text} {...criteria} />}
			</KeyboardAvoidingView>
			<View style={[styles.homeBarFill, { height: bottomInset }]} />
		</Screen>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		searchRow: {
			paddingLeft: SPACING.xs,
			paddingRight: SPACING.gutter,
			paddingVertical: SPACING.sm,
		},
		body: { flex: 1, backgroundColor: colors.background },
		homeBarFill: {
			position: "absolute",
			left: 0,
			right: 0,
			bottom: 0,
			backgroundColor: colors.background,
		},
	});

export default SearchScreen;
