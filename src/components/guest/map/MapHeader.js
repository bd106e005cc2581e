import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useBarFilter } from "../../../context/guest/BarFilterContext";
import { formatNumber } from "../../../utils/formatters";
import { SPACING } from "../../../utils/styles/theme";
import AppText from "../../common/AppText";
import Divider from "../../common/Divider";
import IconButton from "../../common/IconButton";
import Row from "../../common/Row";
import Stack from "../../common/Stack";
import StationChip from "../discovery/StationChip";
import MapFilterChips from "./MapFilterChips";

/** `barCount` is undefined until the bars have loaded. */
const MapHeader = ({ barCount }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { station } = useBarFilter();

	return (
		<Stack>
			<Row style={styles.titleRow}>
				<IconButton
					icon="chevron-back"
					label={t("common.back")}
					onPress={() => navigation.goBack()}
				/>
				{station ? (
					<StationChip station={station} variant="title" />
				) : (
					<AppText variant="title" role="heading">
						{t("home.map")}
					</AppText>
				)}
				{barCount !== undefined && (
					<AppText
						variant="captionStrong"
						color="primary"
						aria-live="polite"
						style={styles.barCount}
					>
						{t("map.barCount", {
							count: barCount,
							formattedCount: formatNumber(barCount),
						})}
					</AppText>
				)}
			</Row>
			<MapFilterChips />
			<Divider />
		</Stack>
	);
};

const styles = StyleSheet.create({
	titleRow: {
		paddingTop: SPACING.xs,
		paddingLeft: SPACING.sm,
		paddingRight: SPACING.gutter,
	},
	barCount: { flexShrink: 0, marginLeft: "auto", paddingLeft: SPACING.md },
});

export default MapHeader;
