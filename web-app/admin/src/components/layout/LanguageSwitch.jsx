import { Language } from "@hanjari/functions/domain/enums";
import { useTranslation } from "react-i18next";
import { IoGlobeOutline } from "react-icons/io5";
import { chooseLanguage } from "../../config/i18n.js";
import Button from "../common/Button.jsx";

const LanguageSwitch = () => {
	const { t, i18n } = useTranslation();
	const otherLanguage =
		i18n.language === Language.KOREAN ? Language.ENGLISH : Language.KOREAN;
	return (
		<Button
			className="button language-switch"
			icon={IoGlobeOutline}
			lang={otherLanguage}
			onClick={() => chooseLanguage(otherLanguage)}
		>
			{t("layout.languageName", { lng: otherLanguage })}
		</Button>
	);
};

export default LanguageSwitch;
