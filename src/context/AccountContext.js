import { createContext, useContext, useMemo } from "react";
import { useSignedInUserId, useUserDocument } from "../queries/session";

export const AccountState = {
	STARTING: "starting",
	SIGNED_OUT: "signedOut",
	LOADING: "loading",
	UNREGISTERED: "unregistered",
	ACTIVE: "active",
};

const AccountContext = createContext(null);
const UserIdContext = createContext(null);

const getAccountState = (userId, user) => {
	if (userId === undefined) return AccountState.STARTING;
	if (userId === null) return AccountState.SIGNED_OUT;
	if (user === undefined) return AccountState.LOADING;
	return user === null ? AccountState.UNREGISTERED : AccountState.ACTIVE;
};

export const AccountProvider = ({ children }) => {
	const userId = useSignedInUserId();
	const { data: user } = useUserDocument(userId);
	const account = useMemo(
		() => ({ state: getAccountState(userId, user), user }),
		[userId, user],
	);

	return (
		<UserIdContext value={userId}>
			<AccountContext value={account}>{children}</AccountContext>
		</UserIdContext>
	);
};

/** Returns `{ state, user }`. Every screen past the age gate has a `user`. */
export const useAccount = () => useContext(AccountContext);

/** Unlike useAccount, causes no render when the user document changes. */
export const useUserId = () => useContext(UserIdContext);
