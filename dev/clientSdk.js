import { initializeApp } from "firebase/app";
import {
	connectAuthEmulator,
	initializeAuth,
	inMemoryPersistence,
} from "firebase/auth";
import { connectFirestoreEmulator, getFirestore } from "firebase/firestore";
import { connectFunctionsEmulator, getFunctions } from "firebase/functions";
import { FUNCTIONS_REGION } from "../functions/domain/settings.js";
import {
	getEmulatorFunctionsUrl,
	getPorts,
	LOOPBACK_HOST,
	PROJECT_ID,
} from "./addresses.js";

/** Returns the Firebase part of an app's services, on the local emulators. */
export const connectClientSdk = ({
	appName,
	host = LOOPBACK_HOST,
	ports = getPorts(),
	persistence = inMemoryPersistence,
}) => {
	const app = initializeApp(
		{ projectId: PROJECT_ID, apiKey: "emulator" },
		appName,
	);

	const auth = initializeAuth(app, { persistence });
	connectAuthEmulator(auth, `http://${host}:${ports.auth}`, {
		disableWarnings: true,
	});

	const firestore = getFirestore(app);
	connectFirestoreEmulator(firestore, host, ports.firestore);

	const functions = getFunctions(app, FUNCTIONS_REGION);
	connectFunctionsEmulator(functions, host, ports.functions);

	return {
		auth,
		firestore,
		functions,
		functionsUrl: getEmulatorFunctionsUrl(host, ports),
	};
};
