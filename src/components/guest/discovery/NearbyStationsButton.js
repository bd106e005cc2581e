import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Linking } from "react-native";
import { useBarFilter } from "../../../context/guest/BarFilterContext";
import { LocationStatus } from "../../../utils/locationStatus";
import { useColors } from "../../../utils/styles/theme";
import ListRow from "../../common/ListRow";

/** Stands in for the nearest stations while there are none, and says why. */
const NearbyStationsButton = () => {
	const { t } = useTranslation();
	const colors = useColors();
	const { locationStatus, requestPosition } = useBarFilter();
	const [isLocating, setIsLocating] = useState(false);

	const handlePress = async () => {
		setIsLocating(true);
		const { status } = await requestPosition();
		setIsLocating(false);
		// Home has already asked, so only Settings can grant the permission now.
		if (status === LocationStatus.PERMISSION_DENIED) Linking.openSettings();
	};

	return (
		<ListRow
			icon="locate"
			color="primary"
			title={t("stationPicker.useLocation")}
			subtitle={t(`stationPicker.locationHints.${locationStatus}`, {
				defaultValue: "",
			})}
			trailing={
				isLocating ? <ActivityIndicator color={colors.primary} /> : undefined
			}
			disabled={isLocating}
			onPress={handlePress}
		/>
	);
};

export default NearbyStationsButton;
