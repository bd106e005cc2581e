import { ActivityIndicator, FlatList } from "react-native";
import { SCROLL_CONTENT_STYLE, useColors } from "../../utils/styles/theme";
import QueryFallback from "./QueryFallback";
import { usePullToRefresh } from "./usePullToRefresh";

/** A virtualized list of a live query's records, with all its states and its paging. */
const QueryList = ({
	query,
	skeleton,
	emptyState,
	contentContainerStyle,
	...listProps
}) => {
	const colors = useColors();
	const refreshProps = usePullToRefresh(query.refetch);
	if (!query.data) return <QueryFallback query={query} skeleton={skeleton} />;

	return (
		<FlatList
			data={query.data}
			onEndReached={query.fetchNextPage}
			onEndReachedThreshold={0.5}
			ListEmptyComponent={emptyState}
			ListFooterComponent={
				query.isFetchingNextPage ? (
					<ActivityIndicator color={colors.primary} />
				) : null
			}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={[SCROLL_CONTENT_STYLE, contentContainerStyle]}
			{...refreshProps}
			{...listProps}
		/>
	);
};

export default QueryList;
