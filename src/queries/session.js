import AsyncStorage from "@react-native-async-storage/async-storage";
import { useQuery } from "@tanstack/react-query";
import { onAuthStateChanged, signOut } from "firebase/auth";
import { doc } from "firebase/firestore";
import { useEffect, useState } from "react";
import { ACCOUNT_STORAGE_PREFIX, queryClient } from "../config/queryClient";
import { useServices } from "../context/ServicesContext";
import { useLiveQuery } from "./liveQuery";

/** Ends the Firebase session alone; an active account uses useSignOut. */
export const useEndSession = () => {
	const { auth } = useServices();
	return () => signOut(auth);
};

const clearAccountData = async () => {
	const storageKeys = await AsyncStorage.getAllKeys();
	// After an await, so that the account's last observers have left their queries.
	queryClient.removeQueries({ type: "inactive" });
	await AsyncStorage.multiRemove(
		storageKeys.filter((key) => key.startsWith(ACCOUNT_STORAGE_PREFIX)),
	);
};

/** Returns undefined until Firebase has restored its session, and null when signed out. */
export const useSignedInUserId = () => {
	const { auth } = useServices();
	const [userId, setUserId] = useState();

	useEffect(
		() =>
			onAuthStateChanged(auth, (authUser) => setUserId(authUser?.uid ?? null)),
		[auth],
	);

	useEffect(() => {
		if (userId === null) clearAccountData();
	}, [userId]);

	return userId;
};

/** The data is null until the user passes the age gate. */
export const useUserDocument = (userId) => {
	const { auth } = useServices();
	const userQuery = useLiveQuery({
		queryKey: ["users", userId],
		getSource: (firestore) => doc(firestore, "users", userId),
		enabled: Boolean(userId),
		isPersisted: true,
	});

	// The rules deny a user their own document only after a withdrawal.
	const isWithdrawn = userQuery.error?.code === "permission-denied";
	useEffect(() => {
		if (isWithdrawn && auth.currentUser?.uid === userId) signOut(auth);
	}, [auth, isWithdrawn, userId]);

	return userQuery;
};

/**
 * Has data once the ID token carries the `role` and `barId` of `user`, which the
 * rules require of an owner. The server sets the claims before the document.
 */
export const useRoleClaims = ({ id, role, barId }) => {
	const { auth } = useServices();
	return useQuery({
		queryKey: ["roleClaims", id, role, barId],
		queryFn: async () => {
			const { claims } = await auth.currentUser.getIdTokenResult();
			if (claims.role !== role || claims.barId !== barId)
				await auth.currentUser.getIdToken(true);
			return { role, barId };
		},
		gcTime: 0,
	});
};
