import { decodeShard, SHARD_IDS } from "@hanjari/functions/domain/catalog";
import { memoize } from "es-toolkit";
import { useMemo } from "react";
import { useLiveDocuments } from "./liveQuery";

const decodeShardOnce = memoize((shard) => decodeShard(shard.json), {
	cache: new WeakMap(),
});

/** The data is the summary of every published bar. `refetch` covers the stations too. */
export const useCatalog = () => {
	const { data: shards, ...shardsQuery } = useLiveDocuments(
		"catalog",
		SHARD_IDS,
		{ isPersisted: true },
	);
	// Not `select`, whose result react-query would deep-compare.
	const data = useMemo(() => shards?.flatMap(decodeShardOnce), [shards]);
	return { ...shardsQuery, data };
};
