import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Returns the height of the home bar, or 0 where a tab bar already covers it. */
export const useBottomInset = () => {
	const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
	const { bottom } = useSafeAreaInsets();
	return isInsideTabs ? 0 : bottom;
};
