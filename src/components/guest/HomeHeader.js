import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useBarFilter } from "../../context/guest/BarFilterContext";
import { formatStationName } from "../../utils/formatters";
import { MIN_TARGET_SIZE, SPACING } from "../../utils/styles/theme";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Row from "../common/Row";
import Skeleton from "../common/Skeleton";
import Touchable from "../common/Touchable";
import NotificationButton from "./NotificationButton";
import SubwayLineBadges from "./SubwayLineBadges";

const HomeHeader = () => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { station } = useBarFilter();

	return (
		<Row gap="sm" style={styles.header}>
			{station ? (
				<Touchable
					aria-label={t("home.changeStation", {
						stationName: formatStationName(station),
					})}
					onPress={() => navigation.navigate("StationPicker")}
					style={styles.stationChip}
				>
					<SubwayLineBadges station={station} />
					<AppText
						variant="headline"
						numberOfLines={1}
						style={styles.stationName}
					>
						{formatStationName(station)}
					</AppText>
					<Icon name="chevron-down" size={18} />
				</Touchable>
			) : (
				<Skeleton width={160} height={26} />
			)}
			<NotificationButton />
		</Row>
	);
};

const styles = StyleSheet.create({
	header: {
		minHeight: 52,
		justifyContent: "space-between",
		paddingLeft: SPACING.gutter,
		paddingRight: SPACING.sm,
	},
	stationChip: {
		minHeight: MIN_TARGET_SIZE,
		flexShrink: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: 6,
	},
	stationName: { flexShrink: 1 },
});

export default HomeHeader;
