import { LocationStatus } from "../../src/utils/locationStatus.js";

const METERS_PER_LATITUDE_DEGREE = 111_195;

/** Returns a precise, fresh position `distanceMeters` north of `{ lat, lng }`. */
export const createPositionNear = ({ lat, lng }, distanceMeters = 0) => ({
	lat: lat + distanceMeters / METERS_PER_LATITUDE_DEGREE,
	lng,
	accuracyMeters: 10,
	ageMs: 0,
	isMocked: false,
});

export const createFakeLocation = () => {
	let result = { status: LocationStatus.PERMISSION_DENIED };
	return {
		getPosition: async () => result,

		setPosition: (position) => {
			result = { status: LocationStatus.AVAILABLE, position };
		},
		setStatus: (status) => {
			result = { status };
		},
	};
};

export const createFakeNetwork = () => {
	const listeners = new Set();
	let isOnline = true;
	return {
		subscribe: (listener) => {
			listeners.add(listener);
			listener(isOnline);
			return () => listeners.delete(listener);
		},

		getIsOnline: () => isOnline,
		setOnline: (nextIsOnline) => {
			isOnline = nextIsOnline;
			for (const listener of listeners) listener(isOnline);
		},
	};
};
