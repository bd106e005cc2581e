import {
	browserSessionPersistence,
	GoogleAuthProvider,
	signInWithCredential,
} from "firebase/auth";
import { DEFAULT_PORTS, getPorts } from "../addresses.js";
import { connectClientSdk } from "../clientSdk.js";
import { TEST_OPERATOR } from "./testOperator.js";

// The emulators run on the machine that serves the page, at the same port offset.
const firebase = connectClientSdk({
	host: window.location.hostname,
	ports: getPorts(Number(window.location.port) - DEFAULT_PORTS.admin),
	persistence: browserSessionPersistence,
});

export const services = {
	...firebase,
	signInWithGoogle: () =>
		signInWithCredential(
			firebase.auth,
			GoogleAuthProvider.credential(JSON.stringify(TEST_OPERATOR)),
		),
};
