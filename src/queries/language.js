import { useEffect } from "react";
import i18n, { getDeviceLanguage } from "../config/i18n";
import { useIsOnline } from "./connection";
import { useStoredValue, writeStoredValue } from "./storedValue";
import { useCallable } from "./writes";

const LANGUAGE_KEY = "device.language";

/** Returns the language chosen in My Page, or null to follow the device. */
export const useLanguagePreference = () => useStoredValue(LANGUAGE_KEY);

export const setLanguagePreference = (language) =>
	writeStoredValue(LANGUAGE_KEY, language);

/** Applies the preference to the app, and to the account so that pushes match. */
export const useLanguageSync = (user) => {
	const preference = useLanguagePreference();
	const language = preference === null ? getDeviceLanguage() : preference;
	const isOnline = useIsOnline();
	const { mutate: saveLanguage } = useCallable("setLanguage", {
		meta: { handlesOwnErrors: true },
	});
	const userId = user?.id;

	useEffect(() => {
		if (language) i18n.changeLanguage(language);
	}, [language]);

	// Not keyed on user.language: two phones in two languages would overwrite each other forever.
	useEffect(() => {
		if (language && userId && isOnline) saveLanguage({ language });
	}, [language, userId, isOnline, saveLanguage]);
};
