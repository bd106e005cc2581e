import { keyBy, partition } from "es-toolkit";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "../../components/common/EmptyState";
import Screen from "../../components/common/Screen";
import Stack from "../../components/common/Stack";
import TabHeader from "../../components/common/TabHeader";
import BarList from "../../components/guest/discovery/BarList";
import UnlistedBarCard from "../../components/guest/discovery/UnlistedBarCard";
import { useCatalog } from "../../queries/catalog";
import { useWishlistEntries } from "../../queries/wishlist";

const joinWithCatalog = (entries, catalog) => {
	const barById = keyBy(catalog, ({ id }) => id);
	const [listedEntries, unlistedEntries] = partition(
		entries,
		({ barId }) => barId in barById,
	);
	return {
		bars: listedEntries.map(({ barId }) => barById[barId]),
		unlistedEntries,
	};
};

const WishlistScreen = ({ navigation }) => {
	const { t } = useTranslation();
	const entriesQuery = useWishlistEntries();
	const catalogQuery = useCatalog();
	const { data: entries } = entriesQuery;
	const { data: catalog } = catalogQuery;
	const { bars, unlistedEntries = [] } = useMemo(
		() => (entries && catalog ? joinWithCatalog(entries, catalog) : {}),
		[entries, catalog],
	);

	const emptyState = (
		<EmptyState
			illustration="heart"
			title={t("wishlist.emptyTitle")}
			message={t("wishlist.emptyMessage")}
			actionLabel={t("reservations.findBar")}
			onAction={() => navigation.navigate("Home")}
		/>
	);

	return (
		<Screen header={<TabHeader title={t("guestTabs.wishlist")} />}>
			<BarList
				query={{
					data: bars,
					error: entriesQuery.error ?? catalogQuery.error,
					refetch: () =>
						Promise.all([entriesQuery.refetch(), catalogQuery.refetch()]),
				}}
				isCityWide
				emptyState={unlistedEntries.length === 0 ? emptyState : null}
				ListFooterComponent={
					<Stack gap="md">
						{unlistedEntries.map(({ barId }) => (
							<UnlistedBarCard key={barId} barId={barId} />
						))}
					</Stack>
				}
			/>
		</Screen>
	);
};

export default WishlistScreen;
