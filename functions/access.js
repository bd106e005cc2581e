import { Role } from "./domain/enums.js";
import { DomainError, ErrorCode } from "./domain/errors.js";
import { toRecord } from "./domain/records.js";
import { assertActiveUser } from "./domain/users.js";

// Each check receives the request's `auth` and returns what the handler may
// assume about the caller.

export const allowAnyone = () => ({});

export const requireSignIn = (auth) => {
	if (!auth) {
		throw new DomainError(ErrorCode.UNAUTHENTICATED, "request.auth is missing");
	}
	return { auth };
};

/** Admits every active account: an owner or an operator is a guest too. */
export const requireGuest = async (auth, firestore) => {
	requireSignIn(auth);
	const user = toRecord(await firestore.doc(`users/${auth.uid}`).get());
	assertActiveUser(user);
	return { auth, user };
};

/** A token outlives a demotion by up to an hour, so the user document must agree with it. */
export const hasRole = ({ auth, user }, role) =>
	user.role === role && auth.token.role === role;

const createRoleCheck = (role) => async (auth, firestore) => {
	const caller = await requireGuest(auth, firestore);
	if (!hasRole(caller, role)) {
		throw new DomainError(
			ErrorCode.PERMISSION_DENIED,
			`uid=${auth.uid} does not have role=${role}`,
		);
	}
	return caller;
};

export const requireOwner = createRoleCheck(Role.OWNER);

export const requireOperator = createRoleCheck(Role.OPERATOR);
