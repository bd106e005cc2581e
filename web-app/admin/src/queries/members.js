import { memberCodeSchema } from "@hanjari/functions/domain/memberCodes";
import { normalizeText } from "@hanjari/functions/domain/text";
import { and, collection, or, orderBy, query, where } from "firebase/firestore";
import { usePagedRecords, useRecord, useRecords } from "./reads.js";
import { useCallable } from "./writes.js";

const LAST_CODE_POINT = "\u{10FFFF}";

const queryMembers = (firestore, searchText) => {
	const users = collection(firestore, "users");
	if (!searchText) return query(users, orderBy("createdAt", "desc"));

	const namePrefixFilter = and(
		where("displayName", ">=", searchText),
		where("displayName", "<", searchText + LAST_CODE_POINT),
	);
	// A name of eight letters has the form of a code too.
	const filter = memberCodeSchema.isValidSync(searchText)
		? or(
				namePrefixFilter,
				where("memberCode", "==", memberCodeSchema.cast(searchText)),
			)
		: namePrefixFilter;
	return query(users, filter, orderBy("displayName"));
};

/** Matches a member code or the start of a name; without text, lists the newest members. */
export const useMembers = (searchText) =>
	usePagedRecords({
		queryKey: ["users", { searchText }],
		getSource: (firestore) =>
			queryMembers(firestore, normalizeText(searchText)),
	});

export const useMember = (userId) => useRecord("users", userId);

export const useBarOwners = (barId) =>
	useRecords({
		queryKey: ["users", { barId }],
		getSource: (firestore) =>
			query(collection(firestore, "users"), where("barId", "==", barId)),
	});

export const useAssignOwner = () => useCallable("assignOwner");

export const useRevokeOwner = () => useCallable("revokeOwner");

export const useLiftSuspension = () => useCallable("liftSuspension");

export const useVoidNoShow = () => useCallable("voidNoShow");
