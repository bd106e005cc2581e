import { focusManager } from "@tanstack/react-query";
import { signInWithCustomToken, signOut } from "firebase/auth";
import { disableNetwork, enableNetwork } from "firebase/firestore";
import Toast from "react-native-toast-message";
import i18n from "../../src/config/i18n";
import { queryClient } from "../../src/config/queryClient";
import { navigationRef } from "../../src/navigation/navigationRef";
import { LocationStatus } from "../../src/utils/locationStatus";
import { accountChooser } from "./accountChooser";
import { services } from "./services";

const { auth, firestore, location, network, pushService } = services;

/** What the screenshot script calls inside the page. */
export const automation = {
	signIn: async (customToken) => {
		await signInWithCustomToken(auth, customToken);
	},
	resetApp: async () => {
		Toast.hide();
		await signOut(auth);
		await enableNetwork(firestore);
		network.setOnline(true);
		location.setStatus(LocationStatus.PERMISSION_DENIED);
		pushService.setPermission(true);
	},
	getRouteName: () =>
		navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : null,
	navigateTo: (routeName, params) => navigationRef.navigate(routeName, params),
	setLanguage: async (language) => {
		await i18n.changeLanguage(language);
	},
	/** Without `account`, the next sign-in never answers. */
	setNextAccount: (account) =>
		accountChooser.setHandler(({ resolve }) => account && resolve(account)),
	setOnline: network.setOnline,
	setPosition: location.setPosition,
	setLocationStatus: location.setStatus,
	setPushPermission: pushService.setPermission,
	returnToForeground: () => focusManager.onFocus(),
	hideToast: () => Toast.hide(),
	countFetchingQueries: () => queryClient.isFetching(),
	/** Queries that start from now on stay in their loading state. */
	stallQueries: () => disableNetwork(firestore),
	reloadQueries: (queryKey) => {
		queryClient.resetQueries({ queryKey });
	},
	failStalledQueries: () =>
		queryClient.cancelQueries({ fetchStatus: "fetching" }, { revert: false }),
};
