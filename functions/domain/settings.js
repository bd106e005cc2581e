export const FUNCTIONS_REGION = "asia-northeast3";

/** Returns `settings`, or throws with the names of those that have no value. */
export const requireSettings = (settings) => {
	const missingNames = Object.keys(settings).filter((name) => !settings[name]);
	if (missingNames.length > 0) {
		throw new Error(`Missing settings: ${missingNames.join(", ")}`);
	}
	return settings;
};

export const getFunctionsUrl = (projectId) =>
	`https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`;
