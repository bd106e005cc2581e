import { BAR_PAGE_SIZE } from "@hanjari/functions/domain/barList";
import { MINUTE_MS } from "@hanjari/functions/domain/seoulTime";
import { SLOT_MINUTES } from "@hanjari/functions/domain/slots";
import { useScrollToTop } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useNow } from "../../../queries/clock";
import { usePageCount } from "../../../queries/pageCount";
import { refetchSeatDays } from "../../../queries/seatDays";
import { SPACING } from "../../../utils/styles/theme";
import ListSkeleton from "../../common/ListSkeleton";
import QueryFallback from "../../common/QueryFallback";
import QueryList from "../../common/QueryList";
import { useCardPhotoSize } from "./BarCard";
import BarListItem from "./BarListItem";

// In screen heights. A card that leaves this window closes its seat listeners.
const WINDOW_SIZE = 7;

const BarListSkeleton = () => (
	<View style={styles.skeleton}>
		<ListSkeleton thumbnailSize={useCardPhotoSize()} />
	</View>
);

/**
 * The cards of `query.data`, a page at a time, under a header that stays in every
 * state. A new `listKey` returns to the first page. `isCityWide` cards name their station.
 */
const BarList = ({
	query,
	listKey,
	isCityWide = false,
	emptyState,
	...listProps
}) => {
	const listRef = useRef(null);
	const now = useNow(SLOT_MINUTES * MINUTE_MS);
	const { pageCount, addPage } = usePageCount(listKey);
	const { data: bars } = query;
	const visibleBars = bars?.slice(0, pageCount * BAR_PAGE_SIZE) ?? [];

	useScrollToTop(listRef);
	useEffect(() => {
		listRef.current.scrollToOffset({ offset: 0, animated: false });
	}, [listKey]);

	const pagedQuery = {
		data: visibleBars,
		refetch: () => Promise.all([query.refetch(), refetchSeatDays()]),
		fetchNextPage: () => {
			if (visibleBars.length < bars?.length) addPage();
		},
	};

	return (
		<QueryList
			ref={listRef}
			testID="bar-list"
			query={pagedQuery}
			renderItem={({ item }) => (
				<BarListItem bar={item} now={now} isCityWide={isCityWide} />
			)}
			emptyState={
				bars ? (
					emptyState
				) : (
					<QueryFallback query={query} skeleton={<BarListSkeleton />} />
				)
			}
			windowSize={WINDOW_SIZE}
			keyboardDismissMode="on-drag"
			{...listProps}
		/>
	);
};

const styles = StyleSheet.create({
	// ListSkeleton brings the padding that the list already has.
	skeleton: { marginHorizontal: -SPACING.gutter, marginTop: -SPACING.md },
});

export default BarList;
