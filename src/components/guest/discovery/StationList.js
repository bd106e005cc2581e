import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet } from "react-native";
import { formatDistance, formatStationName } from "../../../utils/formatters";
import { SCROLL_CONTENT_STYLE, SPACING } from "../../../utils/styles/theme";
import AppText from "../../common/AppText";
import Divider from "../../common/Divider";
import EmptyState from "../../common/EmptyState";
import ListRow from "../../common/ListRow";
import NearbyStationsButton from "./NearbyStationsButton";
import SubwayLineBadges from "./SubwayLineBadges";
import { useStationSections } from "./useStationSections";

const StationRow = ({ station, onPress }) => {
	const title = formatStationName(station);
	return (
		<ListRow
			title={title}
			subtitle={title === station.name ? station.nameEn : station.name}
			value={
				"distanceMeters" in station && formatDistance(station.distanceMeters)
			}
			trailing={<SubwayLineBadges station={station} />}
			onPress={onPress}
		/>
	);
};

/** With `canChooseWholeCity`, a first row calls `onSelect` with null. */
const StationList = ({ stations, text, canChooseWholeCity, onSelect }) => {
	const { t } = useTranslation();
	const sections = useStationSections(stations, text);
	const hasNearbyStations = sections.some(({ key }) => key === "nearby");

	const shortcuts = (
		<>
			{canChooseWholeCity && (
				<ListRow
					icon="map-outline"
					title={t("search.anyStation")}
					onPress={() => onSelect(null)}
				/>
			)}
			{!hasNearbyStations && <NearbyStationsButton />}
		</>
	);

	return (
		<SectionList
			sections={sections}
			renderItem={({ item }) => (
				<StationRow station={item} onPress={() => onSelect(item.id)} />
			)}
			renderSectionHeader={({ section }) => (
				<AppText
					variant="captionStrong"
					color="onSurfaceVariant"
					role="heading"
					style={styles.sectionTitle}
				>
					{t(`stationPicker.sections.${section.key}`)}
				</AppText>
			)}
			ItemSeparatorComponent={Divider}
			ListHeaderComponent={text ? null : shortcuts}
			ListEmptyComponent={
				<EmptyState
					illustration="magnifier"
					title={t("stationPicker.emptyTitle")}
					message={t("stationPicker.emptyMessage")}
				/>
			}
			initialNumToRender={20}
			stickySectionHeadersEnabled={false}
			keyboardDismissMode="on-drag"
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={styles.content}
		/>
	);
};

const styles = StyleSheet.create({
	content: { ...SCROLL_CONTENT_STYLE, gap: 0 },
	sectionTitle: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
});

export default StationList;
