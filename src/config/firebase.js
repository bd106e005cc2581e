import {
	FUNCTIONS_REGION,
	getFunctionsUrl,
} from "@hanjari/functions/domain/settings";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { initializeApp } from "firebase/app";
import { getReactNativePersistence, initializeAuth } from "firebase/auth";
import { getFirestore } from "firebase/firestore";
import { getFunctions } from "firebase/functions";

/** Returns the Firebase part of the app's services. */
export const connectFirebase = ({ projectId, apiKey }) => {
	const app = initializeApp({ projectId, apiKey });
	return {
		auth: initializeAuth(app, {
			persistence: getReactNativePersistence(AsyncStorage),
		}),
		firestore: getFirestore(app),
		functions: getFunctions(app, FUNCTIONS_REGION),
		functionsUrl: getFunctionsUrl(projectId),
	};
};
