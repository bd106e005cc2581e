import { Role } from "@hanjari/functions/domain/enums";
import { useMutation, useQuery } from "@tanstack/react-query";
import { AuthErrorCodes, onAuthStateChanged, signOut } from "firebase/auth";
import { doc, getDocFromServer } from "firebase/firestore";
import { useEffect, useState } from "react";
import { useServices } from "../context/ServicesContext.js";

const CANCELLATION_CODES = [
	AuthErrorCodes.POPUP_CLOSED_BY_USER,
	AuthErrorCodes.EXPIRED_POPUP_REQUEST,
	AuthErrorCodes.USER_CANCELLED,
];

/** Returns undefined until Firebase has restored its session, and null when signed out. */
export const useAuthUser = () => {
	const { auth } = useServices();
	const [authUser, setAuthUser] = useState();
	useEffect(() => onAuthStateChanged(auth, setAuthUser), [auth]);
	return authUser;
};

/** Like the rules, requires the role in both the ID token and the user document. */
export const useIsOperator = (authUser) => {
	const { firestore } = useServices();
	return useQuery({
		queryKey: ["isOperator", authUser?.uid],
		queryFn: async () => {
			const { claims } = await authUser.getIdTokenResult(true);
			if (claims.role !== Role.OPERATOR) return false;
			const snapshot = await getDocFromServer(
				doc(firestore, "users", authUser.uid),
			);
			return snapshot.get("role") === Role.OPERATOR;
		},
		enabled: Boolean(authUser),
		staleTime: Infinity,
		meta: { isSessionData: true },
	});
};

export const useSignIn = () => {
	const { signInWithGoogle } = useServices();
	return useMutation({
		mutationFn: () =>
			signInWithGoogle().catch((error) => {
				if (!CANCELLATION_CODES.includes(error.code)) throw error;
			}),
	});
};

export const useSignOut = () => {
	const { auth } = useServices();
	return useMutation({ mutationFn: () => signOut(auth) });
};
