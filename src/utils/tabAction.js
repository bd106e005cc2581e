import { CommonActions, StackActions } from "@react-navigation/native";

/** Returns the action that opens the tab `screen` of `tabsName`, switching mode if needed. */
export const createTabAction = (rootState, tabsName, screen) => {
	const isCurrentMode = rootState.routes[0].name === tabsName;
	return isCurrentMode
		? StackActions.popTo(tabsName, { screen })
		: CommonActions.reset({ routes: [{ name: tabsName, params: { screen } }] });
};
