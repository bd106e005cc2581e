import {
	MAX_RADIUS_METERS,
	MIN_RADIUS_METERS,
} from "@hanjari/functions/domain/barList";
import { FoodType, Mood } from "@hanjari/functions/domain/enums";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useBarFilter } from "../../../context/guest/BarFilterContext";
import { formatDistance } from "../../../utils/formatters";
import { SPACING } from "../../../utils/styles/theme";
import Chip from "../../common/Chip";
import { useOptionSheet } from "../../common/useOptionSheet";

const RADIUS_OPTIONS_METERS = [
	MIN_RADIUS_METERS,
	1000,
	1500,
	2000,
	3000,
	MAX_RADIUS_METERS,
];

/** Home's filters in one row, which leaves the height to the map. */
const MapFilterChips = () => {
	const { t } = useTranslation();
	const showOptions = useOptionSheet();
	const {
		radiusMeters,
		setRadiusMeters,
		foodTypes,
		toggleFoodType,
		mood: selectedMood,
		setMood,
	} = useBarFilter();

	const formatRadius = (meters) =>
		t("home.withinRadius", { distance: formatDistance(meters) });

	const chooseRadius = () =>
		showOptions({
			title: t("home.radius"),
			values: RADIUS_OPTIONS_METERS,
			selectedValue: radiusMeters,
			formatValue: formatRadius,
			onSelect: setRadiusMeters,
		});

	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			contentContainerStyle={styles.chips}
		>
			<Chip
				label={formatRadius(radiusMeters)}
				trailingIcon="chevron-down"
				onPress={chooseRadius}
			/>
			{Object.values(FoodType).map((foodType) => (
				<Chip
					key={foodType}
					label={t(`foodTypes.${foodType}`)}
					isSelected={foodTypes.includes(foodType)}
					onPress={() => toggleFoodType(foodType)}
				/>
			))}
			{Object.values(Mood).map((mood) => (
				<Chip
					key={mood}
					label={t(`moods.${mood}`)}
					isSelected={mood === selectedMood}
					onPress={() => setMood(mood === selectedMood ? null : mood)}
				/>
			))}
		</ScrollView>
	);
};

const styles = StyleSheet.create({
	chips: {
		gap: SPACING.sm,
		paddingHorizontal: SPACING.gutter,
		paddingTop: 5,
		paddingBottom: SPACING.md,
	},
});

export default MapFilterChips;
