import { parseSearchQuery } from "@hanjari/functions/domain/searchQuery";
import { useNavigation, useRoute } from "@react-navigation/native";
import { isUndefined, omitBy } from "es-toolkit";
import { useEffect, useMemo } from "react";
import { useStations } from "../../../queries/stations";

const NO_STATIONS = [];

/**
 * Returns what `text` asks for, with the guest's edits on top. Edits are route
 * params, so that the station picker can return one. Each lasts until the text
 * changes its own field.
 */
export const useSearchCriteria = (text) => {
	const navigation = useNavigation();
	const { params: edits = {} } = useRoute();
	const { data: stations = NO_STATIONS } = useStations();
	const parsedCriteria = useMemo(
		() => parseSearchQuery(text, stations),
		[text, stations],
	);
	const { stationId, maxPriceKrw, foodType } = parsedCriteria;
	const isEmpty = text === "";

	useEffect(() => {
		navigation.setParams({ stationId: undefined });
	}, [navigation, stationId, isEmpty]);
	useEffect(() => {
		navigation.setParams({ maxPriceKrw: undefined });
	}, [navigation, maxPriceKrw, isEmpty]);
	useEffect(() => {
		navigation.setParams({ foodType: undefined });
	}, [navigation, foodType, isEmpty]);

	return {
		criteria: { ...parsedCriteria, ...omitBy(edits, isUndefined) },
		editCriteria: navigation.setParams,
	};
};
