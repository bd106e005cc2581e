// Hermes has no Intl.PluralRules, which i18next needs before it initializes.
import "intl-pluralrules";
import "moment/locale/ko";
import { Language } from "@hanjari/functions/domain/enums";
import { getLocales } from "expo-localization";
import i18n from "i18next";
import { initReactI18next } from "react-i18next";
import en from "../locales/en.json";
import ko from "../locales/ko.json";

export const getDeviceLanguage = () =>
	getLocales()[0].languageCode === Language.KOREAN
		? Language.KOREAN
		: Language.ENGLISH;

i18n.use(initReactI18next).init({
	lng: getDeviceLanguage(),
	resources: { en: { translation: en }, ko: { translation: ko } },
	// React Native renders strings as text, never as markup.
	interpolation: { escapeValue: false },
});

export default i18n;
