import { decodeShard, SHARD_IDS } from "@hanjari/functions/domain/catalog";
import { useQueries } from "@tanstack/react-query";
import { compact, memoize } from "es-toolkit";
import { doc } from "firebase/firestore";
import { useMemo } from "react";
import { queryClient } from "../config/queryClient";
import { useServices } from "../context/ServicesContext";
import { createLiveQueryOptions } from "./liveQuery";

const decodeShardOnce = memoize((shard) => decodeShard(shard.json), {
	cache: new WeakMap(),
});

// Decoding stays outside, since react-query deep-compares what this returns.
const combineShardQueries = (shardQueries) => {
	const shards = shardQueries.map(({ data }) => data);
	return {
		shards: shards.includes(undefined) ? undefined : compact(shards),
		error: shardQueries.find(({ error }) => error)?.error ?? null,
	};
};

const refetchCatalog = () =>
	queryClient.refetchQueries({ queryKey: ["catalog"], type: "active" });

/** The data is the summary of every published bar. `refetch` covers the stations too. */
export const useCatalog = () => {
	const { firestore } = useServices();
	const { shards, error } = useQueries({
		queries: SHARD_IDS.map((shardId) =>
			createLiveQueryOptions(firestore, {
				queryKey: ["catalog", shardId],
				getSource: () => doc(firestore, "catalog", shardId),
				isPersisted: true,
			}),
		),
		combine: combineShardQueries,
	});
	const data = useMemo(() => shards?.flatMap(decodeShardOnce), [shards]);
	return { data, error, refetch: refetchCatalog };
};
