import {
	CommonActions,
	useIsFocused,
	useNavigation,
} from "@react-navigation/native";
import { useEffect } from "react";

const BACK_ACTION = CommonActions.goBack();

/**
 * Dispatches the constant `exitAction` once `isSaved` and the screen is on top.
 * A mutation callback would run before the render that disables DiscardGuard,
 * and would close whichever screen a tap on a push had opened meanwhile.
 */
export const useExitAfterSave = (isSaved, exitAction = BACK_ACTION) => {
	const navigation = useNavigation();
	const isFocused = useIsFocused();

	useEffect(() => {
		if (isSaved && isFocused) navigation.dispatch(exitAction);
	}, [isSaved, isFocused, navigation, exitAction]);
};
