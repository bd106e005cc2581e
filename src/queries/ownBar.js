import { collection, doc, query, where } from "firebase/firestore";
import { useAccount } from "../context/AccountContext";
import { useOwnBar } from "../context/owner/OwnBarContext";
import { useLiveQuery } from "./liveQuery";
import { useRoleClaims } from "./session";

/** The owner's bar. It has no data until the ID token carries the claims that the rules require. */
export const useAssignedBar = () => {
	const { user } = useAccount();
	const claimsQuery = useRoleClaims(user);
	const hasClaims = Boolean(claimsQuery.data);
	const barQuery = useLiveQuery({
		queryKey: ["bars", user.barId],
		getSource: (firestore) => doc(firestore, "bars", user.barId),
		enabled: hasClaims,
	});
	return hasClaims ? barQuery : claimsQuery;
};

/** Returns live query options for the records of the owner's bar that meet `constraints`. */
export const useOwnBarQueryOptions = ({
	collectionName,
	keyParts = [],
	constraints,
	select,
}) => {
	const { id: barId } = useOwnBar();
	return {
		queryKey: ["ownBar", barId, collectionName, ...keyParts],
		getSource: (firestore) =>
			query(
				collection(firestore, collectionName),
				where("barId", "==", barId),
				...constraints,
			),
		select,
		// A queue kept from an earlier shift would show work that is already done.
		gcTime: 0,
	};
};

export const useOwnBarRecords = (options) =>
	useLiveQuery(useOwnBarQueryOptions(options));
