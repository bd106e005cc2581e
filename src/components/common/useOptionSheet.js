import { useActionSheet } from "@expo/react-native-action-sheet";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, TEXT_VARIANTS, useColors } from "../../utils/styles/theme";

/**
 * Returns a function that opens the platform's action sheet. Each of its
 * `options` is `{ label, onSelect }`.
 */
export const useOptionSheet = () => {
	const { t } = useTranslation();
	const { showActionSheetWithOptions } = useActionSheet();
	const colors = useColors();
	const { bottom } = useSafeAreaInsets();

	return ({ title, options }) =>
		showActionSheetWithOptions(
			{
				title,
				options: [...options.map(({ label }) => label), t("common.close")],
				cancelButtonIndex: options.length,
				tintColor: colors.onSurface,
				textStyle: TEXT_VARIANTS.subtitle,
				titleTextStyle: {
					...TEXT_VARIANTS.caption,
					color: colors.onSurfaceVariant,
				},
				containerStyle: {
					paddingBottom: bottom,
					borderTopLeftRadius: RADIUS.lg,
					borderTopRightRadius: RADIUS.lg,
					backgroundColor: colors.surface,
				},
			},
			(index) => options[index]?.onSelect(),
		);
};
