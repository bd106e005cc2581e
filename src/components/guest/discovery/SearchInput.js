import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput } from "react-native";
import { FONTS, MAX_FONT_SCALE, useColors } from "../../../utils/styles/theme";
import IconButton from "../../common/IconButton";
import SearchFrame from "./SearchFrame";

const SearchInput = ({
	label,
	value,
	onChangeText,
	isAiSearch,
	...inputProps
}) => {
	const { t } = useTranslation();
	const colors = useColors();

	return (
		<SearchFrame isAiSearch={isAiSearch}>
			<TextInput
				aria-label={label}
				value={value}
				onChangeText={onChangeText}
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="search"
				placeholderTextColor={colors.onSurfaceVariant}
				cursorColor={colors.primary}
				maxFontSizeMultiplier={MAX_FONT_SCALE}
				style={[styles.input, { color: colors.onSurface }]}
				{...inputProps}
			/>
			{value !== "" && (
				<IconButton
					icon="close-circle"
					size={18}
					color="outline"
					label={t("search.clear")}
					onPress={() => onChangeText("")}
				/>
			)}
		</SearchFrame>
	);
};

const styles = StyleSheet.create({
	input: {
		flex: 1,
		minWidth: 0,
		alignSelf: "stretch",
		padding: 0,
		fontFamily: FONTS.regular,
		fontSize: 15,
	},
});

export default SearchInput;
