import { Language } from "@hanjari/functions/domain/enums";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
	setLanguagePreference,
	useLanguagePreference,
} from "../../../queries/language";
import Icon from "../../common/Icon";
import ListRow from "../../common/ListRow";
import Sheet from "../../common/Sheet";

const PREFERENCES = [null, ...Object.values(Language)];

const LanguageRow = () => {
	const { t } = useTranslation();
	const [isOpen, setIsOpen] = useState(false);
	const currentPreference = useLanguagePreference();
	const getLabel = (preference) =>
		t(`myPage.languages.${preference ?? "device"}`);

	const selectPreference = (preference) => {
		setLanguagePreference(preference);
		setIsOpen(false);
	};

	const renderOption = (preference) => {
		const isSelected = preference === currentPreference;
		return (
			<ListRow
				key={getLabel(preference)}
				role="radio"
				aria-checked={isSelected}
				title={getLabel(preference)}
				color={isSelected ? "primary" : "onSurface"}
				trailing={isSelected && <Icon name="checkmark" color="primary" />}
				onPress={() => selectPreference(preference)}
			/>
		);
	};

	return (
		<>
			<ListRow
				icon="language-outline"
				title={t("myPage.language")}
				value={getLabel(currentPreference)}
				onPress={() => setIsOpen(true)}
			/>
			{isOpen && (
				<Sheet title={t("myPage.language")} onClose={() => setIsOpen(false)}>
					<View role="radiogroup">{PREFERENCES.map(renderOption)}</View>
				</Sheet>
			)}
		</>
	);
};

export default LanguageRow;
