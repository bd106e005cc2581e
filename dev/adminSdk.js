import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { getPorts, LOOPBACK_HOST, PROJECT_ID } from "./addresses.js";

/** Returns Admin SDK clients of the local emulators. */
export const connectAdminSdk = (projectId = PROJECT_ID) => {
	const ports = getPorts();
	process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
	process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
	// With this and serviceAccountId, Google's libraries look for no metadata server.
	process.env.METADATA_SERVER_DETECTION = "none";
	const serviceAccountId = `dev@${projectId}.iam.gserviceaccount.com`;

	const app = initializeApp({ projectId, serviceAccountId }, projectId);
	return { firestore: getFirestore(app), adminAuth: getAuth(app) };
};

/** Deletes every document and sign-in of `projectId` from the emulators. */
export const clearEmulatorData = async (projectId = PROJECT_ID) => {
	const ports = getPorts();
	const projectPath = `emulator/v1/projects/${projectId}`;
	const urls = [
		`http://${LOOPBACK_HOST}:${ports.firestore}/${projectPath}/databases/(default)/documents`,
		`http://${LOOPBACK_HOST}:${ports.auth}/${projectPath}/accounts`,
	];
	for (const url of urls) {
		const response = await fetch(url, { method: "DELETE" });
		if (!response.ok)
			throw new Error(`DELETE ${url} returned status=${response.status}`);
	}
};
