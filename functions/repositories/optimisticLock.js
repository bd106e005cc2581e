import { random, retry } from "es-toolkit";
import { FieldValue, GrpcStatus } from "firebase-admin/firestore";

// Transactions that contend for one document wait on each other's locks and
// time out. A batch with preconditions fails at once, and one of them wins.

const CONFLICT_CODES = [
	GrpcStatus.ALREADY_EXISTS,
	GrpcStatus.FAILED_PRECONDITION,
	GrpcStatus.ABORTED,
];
const MAX_RETRY_COUNT = 50;
const BACKOFF_STEP_MS = 20;

/** Makes `batch` fail if the document has changed since `snapshot` was read. */
export const addPrecondition = (batch, snapshot) => {
	// A write that changes no value keeps the document's update time.
	const fields = { revision: FieldValue.increment(1) };
	if (snapshot.exists)
		batch.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime });
	else batch.create(snapshot.ref, fields);
};

/** Calls `attemptCommit` until its batch meets no conflict. */
export const retryOnConflict = (attemptCommit) =>
	retry(attemptCommit, {
		retries: MAX_RETRY_COUNT,
		delay: (attemptIndex) => random((attemptIndex + 1) * BACKOFF_STEP_MS),
		shouldRetry: (error) => CONFLICT_CODES.includes(error.code),
	});
