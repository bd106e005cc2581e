import { Language } from "@hanjari/functions/domain/enums";
import { useTranslation } from "react-i18next";
import {
	setLanguagePreference,
	useLanguagePreference,
} from "../../queries/language";
import ListRow from "../common/ListRow";
import { useOptionSheet } from "../common/useOptionSheet";

const PREFERENCES = [null, ...Object.values(Language)];

const LanguageRow = () => {
	const { t } = useTranslation();
	const showOptionSheet = useOptionSheet();
	const currentPreference = useLanguagePreference();
	const getLabel = (preference) =>
		t(`myPage.languages.${preference ?? "device"}`);

	const chooseLanguage = () =>
		showOptionSheet({
			title: t("myPage.language"),
			options: PREFERENCES.map((preference) => ({
				label: getLabel(preference),
				onSelect: () => setLanguagePreference(preference),
			})),
		});

	return (
		<ListRow
			icon="language-outline"
			title={t("myPage.language")}
			value={getLabel(currentPreference)}
			onPress={chooseLanguage}
		/>
	);
};

export default LanguageRow;
