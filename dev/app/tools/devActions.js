import { signInWithCustomToken, signOut } from "firebase/auth";
import { queryClient } from "../../../src/config/queryClient";
import { callFunction } from "../../../src/queries/writes";
import { createKakaoTestToken } from "../../fakes/fakeProviderClients";
import { services } from "../services";

const { auth, functions } = services;

export const moveClock = async (instant) => {
	await callFunction(functions, "devSetClock", { nowMs: instant.getTime() });
	await callFunction(functions, "devRunSweeps");
	await queryClient.refetchQueries({ queryKey: ["clockOffset"] });
};

export const switchAccount = async ({ providerSubject }) => {
	await signOut(auth);
	const { customToken } = await callFunction(functions, "exchangeKakaoToken", {
		accessToken: createKakaoTestToken(providerSubject),
	});
	await signInWithCustomToken(auth, customToken);
};
