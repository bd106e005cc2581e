import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useBarFilter } from "../../../context/guest/BarFilterContext";
import { formatNumber } from "../../../utils/formatters";
import { SPACING } from "../../../utils/styles/theme";
import AppText from "../../common/AppText";
import BackButton from "../../common/BackButton";
import Divider from "../../common/Divider";
import Row from "../../common/Row";
import Stack from "../../common/Stack";
import StationChip from "../discovery/StationChip";
import MapFilterChips from "./MapFilterChips";

/** `barCount` is undefined until the bars have loaded. */
const MapHeader = ({ barCount }) => {
	const { t } = useTranslation();
	const { station } = useBarFilter();

	return (
		<Stack>
			<Row style={styles.titleRow}>
				<BackButton />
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
