import { toRecord } from "../domain/records.js";
import { addMinutes, DAY_MINUTES } from "../domain/seoulTime.js";
import { pickPenalty } from "../domain/suspension.js";
import { getPenaltyCarryOverRef } from "./identities.js";
import { requireRecord } from "./records.js";

// A penalty passes from a withdrawn account to `penaltyCarryOvers`, and from
// there to the identity's next account. `formerUserIds` lists where it came from.

const CARRY_OVER_MINUTES = 365 * DAY_MINUTES;
const PENALTY_COLLECTIONS = ["users", "penaltyCarryOvers"];

export const writePenaltyCarryOver = (context, transaction, user) => {
	if (user.noShowCount === 0) return;

	transaction.set(getPenaltyCarryOverRef(context, user), {
		...pickPenalty(user),
		formerUserIds: [...user.formerUserIds, user.id],
		expiresAt: addMinutes(context.now, CARRY_OVER_MINUTES),
	});
};

/** Deletes the carry-over of `identity`, and resolves to the fields that its new account inherits. */
export const consumePenaltyCarryOver = async (
	context,
	transaction,
	identity,
) => {
	const carryOverRef = getPenaltyCarryOverRef(context, identity);
	const carryOver = toRecord(await transaction.get(carryOverRef));
	transaction.delete(carryOverRef);

	return carryOver && context.now < carryOver.expiresAt
		? { ...pickPenalty(carryOver), formerUserIds: carryOver.formerUserIds }
		: {};
};

/** Applies `getChanges(record)` to the penalty of `userId`, wherever it has been carried over to. */
export const updatePenalty = async (
	{ firestore },
	transaction,
	userId,
	getChanges,
) => {
	const userSnapshot = await transaction.get(firestore.doc(`users/${userId}`));
	requireRecord(userSnapshot);

	const snapshots = [userSnapshot];
	for (const name of PENALTY_COLLECTIONS) {
		const { docs } = await transaction.get(
			firestore
				.collection(name)
				.where("formerUserIds", "array-contains", userId),
		);
		snapshots.push(...docs);
	}
	for (const snapshot of snapshots)
		transaction.update(snapshot.ref, getChanges(toRecord(snapshot)));
};
