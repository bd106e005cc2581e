import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING, TEXT_VARIANTS, useColors } from "../utils/styles/theme";

const TAB_BAR_HEIGHT = 62;

/** Returns the `screenOptions` that the guest's and the owner's tabs share. */
export const useTabOptions = () => {
	const colors = useColors();
	const { bottom } = useSafeAreaInsets();
	return {
		headerShown: false,
		tabBarActiveTintColor: colors.primary,
		tabBarInactiveTintColor: colors.onSurfaceVariant,
		tabBarAllowFontScaling: false,
		tabBarLabelPosition: "below-icon",
		tabBarLabelStyle: { ...TEXT_VARIANTS.smallStrong, fontSize: 11 },
		tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, paddingTop: SPACING.xs },
	};
};
