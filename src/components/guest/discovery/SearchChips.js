import { FoodType } from "@hanjari/functions/domain/enums";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { useStation } from "../../../queries/stations";
import { formatKrw, formatStationName } from "../../../utils/formatters";
import { SPACING } from "../../../utils/styles/theme";
import Chip from "../../common/Chip";
import Row from "../../common/Row";
import { useOptionSheet } from "../../common/useOptionSheet";

const MAX_PRICE_OPTIONS_KRW = [15_000, 20_000, 30_000, 40_000, 50_000, 100_000];

const formatMaxPrice = (t, priceKrw) => {
	if (!priceKrw) return t("search.anyPrice");
	// A price band such as 만원대 ends one won below a round amount.
	const isBandEnd = (priceKrw + 1) % 1000 === 0;
	return isBandEnd
		? t("search.underPrice", { price: formatKrw(priceKrw + 1) })
		: t("search.upToPrice", { price: formatKrw(priceKrw) });
};

const CriterionChip = ({ title, label, value, onPress }) => (
	<Chip
		label={label}
		aria-label={`${title}: ${label}`}
		trailingIcon="chevron-down"
		isSelected={value !== null}
		onPress={onPress}
	/>
);

const OptionChip = ({ title, value, options, formatValue, onChange }) => {
	const showOptions = useOptionSheet();
	const handlePress = () => {
		Keyboard.dismiss();
		showOptions({
			title,
			values: [null, ...options],
			selectedValue: value,
			formatValue,
			onSelect: onChange,
		});
	};
	return (
		<CriterionChip
			title={title}
			label={formatValue(value)}
			value={value}
			onPress={handlePress}
		/>
	);
};

const SearchChips = ({ criteria, onEdit }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const station = useStation(criteria.stationId);

	return (
		<Row gap="sm" isWrapping style={styles.chips}>
			<CriterionChip
				title={t("search.station")}
				label={station ? formatStationName(station) : t("search.anyStation")}
				value={criteria.stationId}
				onPress={() =>
					navigation.navigate("StationPicker", { isForSearch: true })
				}
			/>
			<OptionChip
				title={t("search.maxPrice")}
				value={criteria.maxPriceKrw}
				options={MAX_PRICE_OPTIONS_KRW}
				formatValue={(priceKrw) => formatMaxPrice(t, priceKrw)}
				onChange={(maxPriceKrw) => onEdit({ maxPriceKrw })}
			/>
			<OptionChip
				title={t("search.foodType")}
				value={criteria.foodType}
				options={Object.values(FoodType)}
				formatValue={(foodType) =>
					foodType ? t(`foodTypes.${foodType}`) : t("search.anyFoodType")
				}
				onChange={(foodType) => onEdit({ foodType })}
			/>
		</Row>
	);
};

const styles = StyleSheet.create({
	chips: {
		paddingHorizontal: SPACING.gutter,
		paddingTop: SPACING.xs,
		paddingBottom: SPACING.md,
	},
});

export default SearchChips;
