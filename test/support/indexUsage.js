import { differenceWith, isEqual } from "es-toolkit";
import { getPorts, LOOPBACK_HOST, PROJECT_ID } from "../../dev/addresses.js";
import indexConfig from "../../firestore.indexes.json" with { type: "json" };

// The emulator enforces no index, but reports those that its queries would need.

const PROJECT_IDS = [PROJECT_ID, `${PROJECT_ID}-worker-1`];

const toIndexDefinition = ({ name, queryScope, fields }) => ({
	collectionGroup: name.match(/collectionGroups\/([^/]+)/)[1],
	queryScope,
	fields: fields.filter(({ fieldPath }) => fieldPath !== "__name__"),
});

const listUsedIndexes = async (projectId) => {
	const response = await fetch(
		`http://${LOOPBACK_HOST}:${getPorts().firestore}/emulator/v1/projects/${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`,
	);
	if (!response.ok)
		throw new Error(
			`indexUsage of projectId=${projectId} returned status=${response.status}`,
		);
	const { reports = [] } = await response.json();
	return reports.map(({ index }) => toIndexDefinition(index));
};

/** Returns the composite indexes that the queries run so far need and the project lacks. */
export const listMissingIndexes = async () => {
	const usedIndexes = (
		await Promise.all(PROJECT_IDS.map(listUsedIndexes))
	).flat();
	const compositeIndexes = usedIndexes.filter(
		({ fields }) => fields.length > 1,
	);
	return differenceWith(compositeIndexes, indexConfig.indexes, isEqual);
};
