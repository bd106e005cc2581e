import { groupBy } from "es-toolkit";
import {
	decodeShard,
	encodeShard,
	getShardId,
	toBarSummary,
} from "../domain/catalog.js";
import { BarStatus } from "../domain/enums.js";
import { toRecord } from "../domain/records.js";
import { getSnapshots } from "./records.js";

/**
 * Call it in the write that changes `barIds`. A trigger then rebuilds their
 * shards, so that the change does not contend for a shard and cannot skip it.
 */
export const queueCatalogUpdate = ({ firestore }, writer, barIds) =>
	writer.create(firestore.collection("catalogUpdates").doc(), { barIds });

const rebuildShard = (firestore, shardId, barIds) =>
	firestore.runTransaction(async (transaction) => {
		const [shardSnapshot, ...barSnapshots] = await getSnapshots(
			firestore,
			transaction,
			[`catalog/${shardId}`, ...barIds.map((barId) => `bars/${barId}`)],
		);
		const changedIds = new Set(barIds);
		const previousSummaries = shardSnapshot.exists
			? decodeShard(shardSnapshot.get("json"))
			: [];
		const publishedBars = barSnapshots
			.map(toRecord)
			.filter((bar) => bar?.status === BarStatus.PUBLISHED);

		const summaries = [
			...previousSummaries.filter(({ id }) => !changedIds.has(id)),
			...publishedBars.map(toBarSummary),
		];
		transaction.set(shardSnapshot.ref, { json: encodeShard(summaries) });
	});

/** Brings the catalog in line with the current documents of `barIds`, reading no other bar. */
export const updateCatalog = (firestore, barIds) =>
	Promise.all(
		Object.entries(groupBy(barIds, getShardId)).map(([shardId, shardBarIds]) =>
			rebuildShard(firestore, shardId, shardBarIds),
		),
	);
