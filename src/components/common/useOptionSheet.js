import { useActionSheet } from "@expo/react-native-action-sheet";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, TEXT_VARIANTS, useColors } from "../../utils/styles/theme";
import Icon from "./Icon";
import RadioIcon from "./RadioIcon";

const renderIcons = (values, selectedValue) => [
	...values.map((value) => (
		<RadioIcon key={value} isSelected={value === selectedValue} />
	)),
	<Icon key="close" name="close" size={24} color="onSurfaceVariant" />,
];

/**
 * Returns a function that opens the platform's action sheet with `values`.
 * Android marks `selectedValue`, if one is given; the iOS sheet has no icons.
 */
export const useOptionSheet = () => {
	const { t } = useTranslation();
	const { showActionSheetWithOptions } = useActionSheet();
	const colors = useColors();
	const { bottom } = useSafeAreaInsets();

	return ({ title, values, selectedValue, formatValue, onSelect }) =>
		showActionSheetWithOptions(
			{
				title,
				options: [
					...values.map((value) => formatValue(value)),
					t("common.close"),
				],
				cancelButtonIndex: values.length,
				cancelButtonTintColor: colors.onSurfaceVariant,
				icons:
					selectedValue === undefined ? [] : renderIcons(values, selectedValue),
				tintColor: colors.onSurface,
				textStyle: TEXT_VARIANTS.subtitle,
				titleTextStyle: { ...TEXT_VARIANTS.title, color: colors.onSurface },
				containerStyle: {
					paddingBottom: bottom,
					borderTopLeftRadius: RADIUS.lg,
					borderTopRightRadius: RADIUS.lg,
					backgroundColor: colors.surface,
				},
			},
			(index) => {
				if (index < values.length) onSelect(values[index]);
			},
		);
};
