import { withTimeout } from "es-toolkit";
import {
	Accuracy,
	getCurrentPositionAsync,
	getForegroundPermissionsAsync,
	hasServicesEnabledAsync,
	PermissionStatus,
	requestForegroundPermissionsAsync,
} from "expo-location";
import { LocationStatus } from "../utils/locationStatus";

// getCurrentPositionAsync has no timeout of its own, and can hang indoors.
const POSITION_TIMEOUT_MS = 15_000;

const getPermission = async (shouldPrompt) => {
	const permission = await getForegroundPermissionsAsync();
	return shouldPrompt && !permission.granted && permission.canAskAgain
		? requestForegroundPermissionsAsync()
		: permission;
};

/** Returns the LocationStatus that prevents a reading, or null. */
const findBlockingStatus = async ({ isPrecise, shouldPrompt }) => {
	if (!(await hasServicesEnabledAsync())) return LocationStatus.SERVICES_OFF;

	const { status, ios, android } = await getPermission(shouldPrompt);
	if (status === PermissionStatus.UNDETERMINED && !shouldPrompt)
		return LocationStatus.PERMISSION_UNDETERMINED;
	if (status !== PermissionStatus.GRANTED)
		return LocationStatus.PERMISSION_DENIED;

	const isApproximate =
		ios?.accuracy === "reduced" || android?.accuracy === "coarse";
	return isPrecise && isApproximate ? LocationStatus.APPROXIMATE : null;
};

const readPosition = async (isPrecise) => {
	const { coords, timestamp, mocked } = await withTimeout(
		() =>
			getCurrentPositionAsync({
				accuracy: isPrecise ? Accuracy.High : Accuracy.Balanced,
				mayShowUserSettingsDialog: false,
			}),
		POSITION_TIMEOUT_MS,
	);
	return {
		lat: coords.latitude,
		lng: coords.longitude,
		accuracyMeters: coords.accuracy,
		ageMs: Math.max(0, Date.now() - timestamp),
		isMocked: mocked === true,
	};
};

export const createLocation = () => ({
	/** Never rejects: every outcome is a LocationStatus. */
	getPosition: async ({ isPrecise, shouldPrompt }) => {
		try {
			const status = await findBlockingStatus({ isPrecise, shouldPrompt });
			if (status) return { status };
			return {
				status: LocationStatus.AVAILABLE,
				position: await readPosition(isPrecise),
			};
		} catch {
			// The platforms' errors differ, and each calls for a retry, as a timeout does.
			return { status: LocationStatus.TIMED_OUT };
		}
	},
});
