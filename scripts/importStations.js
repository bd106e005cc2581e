// Replaces a project's stations with data/stations.json. Uses Application
// Default Credentials.
// Usage: GOOGLE_CLOUD_PROJECT=<project id> node scripts/importStations.js
import { initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";
import stations from "../data/stations.json" with { type: "json" };
import { requireSettings } from "../functions/domain/settings.js";
import { replaceStations } from "../functions/repositories/stations.js";

const { GOOGLE_CLOUD_PROJECT: projectId } = requireSettings({
	GOOGLE_CLOUD_PROJECT: process.env.GOOGLE_CLOUD_PROJECT,
});
initializeApp({ projectId });

await replaceStations(getFirestore(), stations);
console.log(`Imported ${stations.length} stations into ${projectId}.`);
