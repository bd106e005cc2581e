import {
	decodeStations,
	STATIONS_DOCUMENT_ID,
} from "@hanjari/functions/domain/catalog";
import { memoize } from "es-toolkit";
import { doc } from "firebase/firestore";
import { useLiveQuery } from "./liveQuery";

const decodeStationsOnce = memoize(decodeStations);

const selectStations = (record) =>
	record ? decodeStationsOnce(record.json) : [];

export const useStations = () =>
	useLiveQuery({
		queryKey: ["catalog", STATIONS_DOCUMENT_ID],
		getSource: (firestore) => doc(firestore, "catalog", STATIONS_DOCUMENT_ID),
		select: selectStations,
		isPersisted: true,
	});

/** Returns undefined until the stations have loaded. */
export const useStation = (stationId) =>
	useStations().data?.find(({ id }) => id === stationId);
