import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import QueryFallback from "../../components/common/QueryFallback";
import Screen from "../../components/common/Screen";
import ScreenHeader from "../../components/common/ScreenHeader";
import SearchInput from "../../components/guest/discovery/SearchInput";
import StationList from "../../components/guest/discovery/StationList";
import StationListSkeleton from "../../components/guest/discovery/StationListSkeleton";
import { useBarFilter } from "../../context/guest/BarFilterContext";
import { useRecentStations } from "../../queries/recentStations";
import { useStations } from "../../queries/stations";
import { SPACING } from "../../utils/styles/theme";

/** Sets the station of Home and the map or, with the param `isForSearch`, that of the search. */
const StationPickerScreen = ({ navigation, route }) => {
	const { t } = useTranslation();
	const { isForSearch = false } = route.params ?? {};
	const stationsQuery = useStations();
	const { setStationId } = useBarFilter();
	const { addRecentStation } = useRecentStations();
	const [text, setText] = useState("");

	const selectStation = (stationId) => {
		// The second tap of a double tap would go back twice.
		if (!navigation.isFocused()) return;
		if (stationId) addRecentStation(stationId);

		if (isForSearch) {
			navigation.popTo("Search", { stationId }, { merge: true });
		} else {
			setStationId(stationId);
			navigation.goBack();
		}
	};

	const header = (
		<>
			<ScreenHeader title={t("stationPicker.title")} />
			<View style={styles.searchField}>
				<SearchInput
					label={t("stationPicker.searchLabel")}
					placeholder={t("stationPicker.placeholder")}
					value={text}
					onChangeText={setText}
				/>
			</View>
		</>
	);

	return (
		<Screen header={header} background="surface">
			<KeyboardAvoidingView behavior="padding" style={styles.body}>
				{stationsQuery.data ? (
					<StationList
						stations={stationsQuery.data}
						text={text.trim()}
						canChooseWholeCity={isForSearch}
						onSelect={selectStation}
					/>
				) : (
					<QueryFallback
						query={stationsQuery}
						skeleton={<StationListSkeleton />}
					/>
				)}
			</KeyboardAvoidingView>
		</Screen>
	);
};

const styles = StyleSheet.create({
	searchField: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
	body: { flex: 1 },
});

export default StationPickerScreen;
