import { Language } from "@hanjari/functions/domain/enums";
import i18n from "i18next";
import { initReactI18next } from "react-i18next";
import en from "../locales/en.json";
import ko from "../locales/ko.json";

const LANGUAGE_STORAGE_KEY = "language";

const getBrowserLanguage = () =>
	navigator.language.split("-")[0] === Language.KOREAN
		? Language.KOREAN
		: Language.ENGLISH;

/** Switches the language, and keeps the choice for later visits. */
export const chooseLanguage = (language) => {
	localStorage.setItem(LANGUAGE_STORAGE_KEY, language);
	i18n.changeLanguage(language);
};

i18n.on("languageChanged", (language) => {
	document.documentElement.lang = language;
});

i18n.use(initReactI18next).init({
	lng: localStorage.getItem(LANGUAGE_STORAGE_KEY) ?? getBrowserLanguage(),
	resources: { en: { translation: en }, ko: { translation: ko } },
	// React escapes what it renders.
	interpolation: { escapeValue: false },
});

export default i18n;
