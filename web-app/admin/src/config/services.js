import {
	FUNCTIONS_REGION,
	getFunctionsUrl,
	requireSettings,
} from "@hanjari/functions/domain/settings";
import { initializeApp } from "firebase/app";
import { getAuth, GoogleAuthProvider, signInWithPopup } from "firebase/auth";
import { getFirestore } from "firebase/firestore";
import { getFunctions } from "firebase/functions";

export const createServices = () => {
	const settings = requireSettings({
		VITE_FIREBASE_API_KEY: import.meta.env.VITE_FIREBASE_API_KEY,
		VITE_FIREBASE_AUTH_DOMAIN: import.meta.env.VITE_FIREBASE_AUTH_DOMAIN,
		VITE_FIREBASE_PROJECT_ID: import.meta.env.VITE_FIREBASE_PROJECT_ID,
	});
	const app = initializeApp({
		apiKey: settings.VITE_FIREBASE_API_KEY,
		authDomain: settings.VITE_FIREBASE_AUTH_DOMAIN,
		projectId: settings.VITE_FIREBASE_PROJECT_ID,
	});
	const auth = getAuth(app);
	// Without the prompt, Google would reuse an account that was just refused.
	const provider = new GoogleAuthProvider().setCustomParameters({
		prompt: "select_account",
	});

	return {
		auth,
		firestore: getFirestore(app),
		functions: getFunctions(app, FUNCTIONS_REGION),
		functionsUrl: getFunctionsUrl(settings.VITE_FIREBASE_PROJECT_ID),
		signInWithGoogle: () => signInWithPopup(auth, provider),
	};
};
