import { toCoordinates } from "@hanjari/functions/domain/map/geoJson";
import { listNearbyStations } from "@hanjari/functions/domain/nearbyStations";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet } from "react-native";
import { useBarFilter } from "../../../context/guest/BarFilterContext";
import { useStations } from "../../../queries/stations";
import { LocationStatus } from "../../../utils/locationStatus";
import { useStyles } from "../../../utils/styles/theme";
import AppText from "../../common/AppText";
import Button from "../../common/Button";
import IconButton from "../../common/IconButton";
import Sheet from "../../common/Sheet";

const USER_ZOOM = 14.5;

/** Centres the map on the guest; failing that, on the station, with the reason. */
const MapLocateButton = ({ onMoveCamera, onResetCamera }) => {
	const { t } = useTranslation();
	const styles = useStyles(createStyles);
	const { locationStatus, requestPosition } = useBarFilter();
	const { data: stations } = useStations();
	const [isLocating, setIsLocating] = useState(false);
	const [isFailureVisible, setIsFailureVisible] = useState(false);

	const locateUser = async () => {
		setIsLocating(true);
		const { position } = await requestPosition();
		setIsLocating(false);

		if (position && listNearbyStations(stations, position).length > 0) {
			onMoveCamera({ center: toCoordinates(position), zoom: USER_ZOOM });
		} else {
			onResetCamera();
			setIsFailureVisible(true);
		}
	};

	const openSettings = () => {
		setIsFailureVisible(false);
		Linking.openSettings();
	};

	return (
		<>
			<IconButton
				icon={isLocating ? "ellipsis-horizontal" : "locate"}
				label={t("map.locate")}
				color="primary"
				size={22}
				isFloating
				aria-busy={isLocating}
				disabled={isLocating}
				onPress={locateUser}
				style={styles.button}
			/>
			{isFailureVisible && (
				<Sheet
					title={t("map.locationFailureTitle")}
					onClose={() => setIsFailureVisible(false)}
				>
					<AppText color="onSurfaceVariant">
						{t(`map.locationFailures.${locationStatus}`)}
					</AppText>
					{locationStatus === LocationStatus.PERMISSION_DENIED && (
						<Button label={t("common.openSettings")} onPress={openSettings} />
					)}
				</Sheet>
			)}
		</>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		// A shadow alone does not show on the dark map.
		button: { borderWidth: 1, borderColor: colors.border },
	});

export default MapLocateButton;
