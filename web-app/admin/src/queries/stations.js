import {
	decodeStations,
	STATIONS_DOCUMENT_ID,
} from "@hanjari/functions/domain/catalog";
import { useMemo } from "react";
import { useRecord } from "./reads.js";

/** Returns no stations until they have loaded. */
export const useStations = () => {
	const json = useRecord("catalog", STATIONS_DOCUMENT_ID).data?.json;
	return useMemo(() => (json ? decodeStations(json) : []), [json]);
};
