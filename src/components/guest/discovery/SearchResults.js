import {
	searchBarsByCriteria,
	searchBarsByName,
} from "@hanjari/functions/domain/barSearch";
import { memo, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useBarFilter } from "../../../context/guest/BarFilterContext";
import { useCatalog } from "../../../queries/catalog";
import { useNow } from "../../../queries/clock";
import { useStation } from "../../../queries/stations";
import EmptyState from "../../common/EmptyState";
import BarList from "./BarList";
import BarListHeading from "./BarListHeading";

const useCriteriaMatches = (bars, { stationId, maxPriceKrw, foodType }) => {
	const { station: defaultOrigin } = useBarFilter();
	const station = useStation(stationId);
	const now = useNow();

	return useMemo(() => {
		const hasCriteria = Boolean(station || maxPriceKrw || foodType);
		if (!bars || !defaultOrigin || !hasCriteria) return [];
		return searchBarsByCriteria(
			bars,
			{ station, maxPriceKrw, foodType, defaultOrigin },
			now,
		);
	}, [bars, station, maxPriceKrw, foodType, defaultOrigin, now]);
};

/** The bars that meet the criteria or, when there are none, those whose names resemble `text`. */
const SearchResults = ({ text, ...criteria }) => {
	const { t } = useTranslation();
	const { data: bars, error, refetch } = useCatalog();
	// A name such as "을지로 와인" parses, so the guest can ask for the name search.
	const [nameSearchText, setNameSearchText] = useState(null);

	const criteriaMatches = useCriteriaMatches(bars, criteria);
	const isNameSearch = criteriaMatches.length === 0 || nameSearchText === text;
	const data = useMemo(
		() =>
			bars && (isNameSearch ? searchBarsByName(bars, text) : criteriaMatches),
		[bars, isNameSearch, text, criteriaMatches],
	);

	const nameSearchAction = {
		label: t("search.searchByName"),
		icon: "chevron-forward",
		onPress: () => setNameSearchText(text),
	};
	const heading = (
		<BarListHeading
			title={
				isNameSearch ? t("search.nameResults") : t("search.criteriaResults")
			}
			count={data?.length}
			action={isNameSearch ? undefined : nameSearchAction}
		/>
	);

	return (
		<BarList
			query={{ data, error, refetch }}
			listKey={isNameSearch ? text : JSON.stringify(criteria)}
			isCityWide={isNameSearch || criteria.stationId === null}
			ListHeaderComponent={data?.length > 0 ? heading : null}
			emptyState={
				<EmptyState
					illustration="magnifier"
					title={t("search.emptyTitle")}
					message={t("search.emptyMessage")}
				/>
			}
		/>
	);
};

export default memo(SearchResults);
