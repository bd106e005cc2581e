import { Provider } from "@hanjari/functions/domain/enums";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { useMutation, useQuery } from "@tanstack/react-query";
import {
	GoogleAuthProvider,
	OAuthProvider,
	onAuthStateChanged,
	signInWithCredential,
	signInWithCustomToken,
	signOut,
} from "firebase/auth";
import { doc } from "firebase/firestore";
import { useEffect, useState } from "react";
import { ACCOUNT_STORAGE_PREFIX, queryClient } from "../config/queryClient";
import { useServices } from "../context/ServicesContext";
import { useLiveQuery } from "./liveQuery";
import { useStoredValue, writeStoredValue } from "./storedValue";
import { assertOnline, callFunction } from "./writes";

// Apple gives the name on the first authorization only, so it is stored at once.
const PROVIDER_NAME_KEY = `${ACCOUNT_STORAGE_PREFIX}providerDisplayName`;

export const useProviderDisplayName = () => useStoredValue(PROVIDER_NAME_KEY);

const storeDisplayName = async (displayName) => {
	if (displayName) await writeStoredValue(PROVIDER_NAME_KEY, displayName);
};

const SIGN_IN_BY_PROVIDER = {
	[Provider.KAKAO]: async ({ auth, functions }, { accessToken }) => {
		const { customToken, nickname } = await callFunction(
			functions,
			"exchangeKakaoToken",
			{ accessToken },
		);
		await storeDisplayName(nickname);
		await signInWithCustomToken(auth, customToken);
	},
	[Provider.GOOGLE]: ({ auth }, { idToken }) =>
		signInWithCredential(auth, GoogleAuthProvider.credential(idToken)),
	[Provider.APPLE]: ({ auth }, { idToken, rawNonce }) =>
		signInWithCredential(
			auth,
			new OAuthProvider("apple.com").credential({ idToken, rawNonce }),
		),
};

export const useSignIn = () => {
	const services = useServices();
	return useMutation({
		mutationFn: async (provider) => {
			assertOnline();
			const credentials =
				await services.signInProviders[provider].requestCredentials();
			const isCancelled = credentials === null;
			if (isCancelled) return;

			await storeDisplayName(credentials.displayName);
			await SIGN_IN_BY_PROVIDER[provider](services, credentials);
		},
		meta: { handlesOwnErrors: true },
	});
};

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
