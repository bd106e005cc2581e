import { getDistanceMeters } from "@hanjari/functions/domain/distance";
import { findNearestStation } from "@hanjari/functions/domain/stations";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useBarFilter } from "../../../context/guest/BarFilterContext";
import { useStations } from "../../../queries/stations";
import { formatStationName } from "../../../utils/formatters";
import { RADIUS } from "../../../utils/styles/theme";
import Button from "../../common/Button";

/** Offers the station nearest to `center`, once that has left the search area. */
const MapSearchHereButton = ({ center }) => {
	const { t } = useTranslation();
	const { station, radiusMeters, setStationId } = useBarFilter();
	const { data: stations } = useStations();
	if (getDistanceMeters(station, center) <= radiusMeters) return null;

	const nearestStation = findNearestStation(stations, center);
	if (nearestStation.id === station.id) return null;

	return (
		<Button
			label={t("map.searchNear", {
				stationName: formatStationName(nearestStation),
			})}
			icon="refresh"
			isCompact
			onPress={() => setStationId(nearestStation.id)}
			style={styles.button}
		/>
	);
};

const styles = StyleSheet.create({
	button: { alignSelf: "center", maxWidth: "100%", borderRadius: RADIUS.full },
});

export default MapSearchHereButton;
