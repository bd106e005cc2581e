import { MAX_RADIUS_METERS } from "@hanjari/functions/domain/barList";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useBarFilter } from "../../../context/guest/BarFilterContext";
import { formatDistance } from "../../../utils/formatters";
import EmptyState from "../../common/EmptyState";

/** Offers the next way to loosen the filter: the distance, then the rest, then the station. */
const NoBarsState = () => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { radiusMeters, setRadiusMeters, foodTypes, mood, clearFilters } =
		useBarFilter();
	const distance = formatDistance(MAX_RADIUS_METERS);

	if (radiusMeters < MAX_RADIUS_METERS) {
		return (
			<EmptyState
				illustration="map"
				title={t("home.emptyTitle")}
				actionLabel={t("home.widenRadius", { distance })}
				onAction={() => setRadiusMeters(MAX_RADIUS_METERS)}
			/>
		);
	}

	const hasFilters = foodTypes.length > 0 || mood !== null;
	return (
		<EmptyState
			illustration="map"
			title={t("home.emptyAtMaxRadiusTitle", { distance })}
			actionLabel={
				hasFilters ? t("home.clearFilters") : t("home.chooseStation")
			}
			onAction={
				hasFilters ? clearFilters : () => navigation.navigate("StationPicker")
			}
		/>
	);
};

export default NoBarsState;
