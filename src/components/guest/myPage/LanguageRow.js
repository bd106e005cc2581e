import { Language } from "@hanjari/functions/domain/enums";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
	setLanguagePreference,
	useLanguagePreference,
} from "../../../queries/language";
import ListRow from "../../common/ListRow";
import RadioList from "../../common/RadioList";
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
					<RadioList
						options={PREFERENCES.map((value) => ({
							value,
							label: getLabel(value),
						}))}
						value={currentPreference}
						onChange={selectPreference}
					/>
				</Sheet>
			)}
		</>
	);
};

export default LanguageRow;
