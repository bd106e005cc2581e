import { DomainError, ErrorCode } from "../domain/errors.js";
import { toRecord } from "../domain/records.js";

const createNotFoundError = (snapshot) =>
	new DomainError(
		ErrorCode.NOT_FOUND,
		`path=${snapshot.ref.path} does not exist for this caller`,
	);

/**
 * Returns the snapshot's record. With `ownership`, such as `{ userId }` or
 * `{ barId }`, one of those fields must match. Another caller's document gets
 * the same NOT_FOUND as a missing one, so its existence does not leak.
 */
export const requireRecord = (snapshot, ownership) => {
	const record = toRecord(snapshot);
	const isOwned =
		!ownership ||
		Object.entries(ownership).some(
			([fieldName, value]) => record?.[fieldName] === value,
		);
	if (!record || !isOwned) throw createNotFoundError(snapshot);
	return record;
};

/** Reads `paths` in one round trip. `reader` is a transaction or `firestore` itself. */
export const getSnapshots = (firestore, reader, paths) =>
	reader.getAll(...paths.map((path) => firestore.doc(path)));
