import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatStationName } from "../../../utils/formatters";
import { MIN_TARGET_SIZE } from "../../../utils/styles/theme";
import AppText from "../../common/AppText";
import Icon from "../../common/Icon";
import Touchable from "../../common/Touchable";
import SubwayLineBadges from "./SubwayLineBadges";

/** Names `station` and opens the station picker. `variant` is the name's text variant. */
const StationChip = ({ station, variant }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const stationName = formatStationName(station);

	return (
		<Touchable
			aria-label={t("home.changeStation", { stationName })}
			onPress={() => navigation.navigate("StationPicker")}
			style={styles.chip}
		>
			<SubwayLineBadges station={station} />
			<AppText variant={variant} numberOfLines={1} style={styles.name}>
				{stationName}
			</AppText>
			<Icon name="chevron-down" size={18} />
		</Touchable>
	);
};

const styles = StyleSheet.create({
	chip: {
		minHeight: MIN_TARGET_SIZE,
		flexShrink: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: 6,
	},
	name: { flexShrink: 1 },
});

export default StationChip;
