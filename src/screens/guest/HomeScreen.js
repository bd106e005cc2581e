import { BarSort, sortBars } from "@hanjari/functions/domain/barList";
import { useEffect, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import Screen from "../../components/common/Screen";
import BarList from "../../components/guest/discovery/BarList";
import HomeHeader from "../../components/guest/discovery/HomeHeader";
import HomeListHeader from "../../components/guest/discovery/HomeListHeader";
import MapToggleButton, {
	MAP_TOGGLE_CLEARANCE,
} from "../../components/guest/discovery/MapToggleButton";
import NoBarsState from "../../components/guest/discovery/NoBarsState";
import {
	useBarFilter,
	useFilteredBars,
} from "../../context/guest/BarFilterContext";
import { useNow } from "../../queries/clock";
import { useStyles } from "../../utils/styles/theme";

const HomeScreen = () => {
	const styles = useStyles(createStyles);
	const { station, radiusMeters, foodTypes, mood, requestPosition } =
		useBarFilter();
	const { data: bars, error, refetch } = useFilteredBars();
	const [sort, setSort] = useState(BarSort.DISTANCE);
	const now = useNow();
	const hasBars = bars?.length > 0;
	const sortedBars = useMemo(
		() => bars && sortBars(bars, sort, now),
		[bars, sort, now],
	);

	// The list does not wait: it moves to the nearest station when the position arrives.
	useEffect(() => {
		requestPosition();
	}, [requestPosition]);

	return (
		<Screen header={<HomeHeader />} background="surface">
			<BarList
				query={{ data: sortedBars, error, refetch }}
				listKey={JSON.stringify([
					station?.id,
					radiusMeters,
					foodTypes,
					mood,
					sort,
				])}
				ListHeaderComponent={
					<HomeListHeader
						barCount={bars?.length}
						sort={sort}
						onChangeSort={setSort}
					/>
				}
				emptyState={<NoBarsState />}
				// Floating, it would cover the empty state's text on a small phone.
				ListFooterComponent={hasBars ? null : <MapToggleButton />}
				style={styles.list}
				contentContainerStyle={[styles.content, hasBars && styles.clearance]}
			/>
			{hasBars && <MapToggleButton isFloating />}
		</Screen>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		list: { backgroundColor: colors.background },
		content: { paddingTop: 0 },
		clearance: { paddingBottom: MAP_TOGGLE_CLEARANCE },
	});

export default HomeScreen;
