import { toRecord } from "../domain/records.js";
import { assertActiveUser } from "../domain/users.js";

export const getCallerRef = ({ firestore, user }) =>
	firestore.doc(`users/${user.id}`);

/** Locks the caller's user document, and refuses a caller who has withdrawn since `authorize`. */
export const readActiveCaller = async (context, transaction) => {
	const user = toRecord(await transaction.get(getCallerRef(context)));
	assertActiveUser(user);
	return user;
};
