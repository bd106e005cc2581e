import { memberCodeSchema } from "@hanjari/functions/domain/memberCodes";
import { toSearchKey } from "@hanjari/functions/domain/substringIndex";
import { collection, or, orderBy, query, where } from "firebase/firestore";
import { usePagedRecords, useRecord, useRecords } from "./reads.js";
import { useCallable } from "./writes.js";

const queryMembers = (firestore, searchText) => {
	const users = collection(firestore, "users");
	const searchKey = toSearchKey(searchText);
	if (!searchKey) return query(users, orderBy("createdAt", "desc"));

	const nameFilter = where("searchKeys", "array-contains", searchKey);
	if (!memberCodeSchema.isValidSync(searchText))
		return query(users, nameFilter);

	// A name of eight letters has the form of a code too.
	const memberCode = memberCodeSchema.cast(searchText);
	return query(users, or(nameFilter, where("memberCode", "==", memberCode)));
};

/** Matches a member code or any part of a name; without text, lists the newest members. */
export const useMembers = (searchText) =>
	usePagedRecords({
		queryKey: ["users", { searchText }],
		getSource: (firestore) => queryMembers(firestore, searchText),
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
