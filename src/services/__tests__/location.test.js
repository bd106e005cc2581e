import * as Location from "expo-location";
import { createNativeError } from "../../../test/support/nativeErrors";
import { createLocation } from "../location";

jest.mock("expo-location", () => ({
	...jest.requireActual("expo-location"),
	getCurrentPositionAsync: jest.fn(),
	getForegroundPermissionsAsync: jest.fn(),
	hasServicesEnabledAsync: jest.fn(),
	requestForegroundPermissionsAsync: jest.fn(),
}));

const GRANTED = { status: "granted", granted: true, canAskAgain: true };
const UNDETERMINED = {
	status: "undetermined",
	granted: false,
	canAskAgain: true,
};
const DENIED = { status: "denied", granted: false, canAskAgain: false };
const COORDS = { latitude: 37.5657, longitude: 126.9912, accuracy: 12 };

const getPosition = (options) =>
	createLocation().getPosition({
		isPrecise: false,
		shouldPrompt: false,
		...options,
	});

const setPermission = (permission) =>
	Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

const setReading = (fields) =>
	Location.getCurrentPositionAsync.mockResolvedValue({
		coords: COORDS,
		timestamp: Date.now() - 2000,
		...fields,
	});

beforeEach(() => {
	jest.useFakeTimers();
	Location.hasServicesEnabledAsync.mockResolvedValue(true);
	Location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);
	setPermission(GRANTED);
	setReading();
});
afterEach(() => jest.useRealTimers());

test("returns the position with its accuracy and age", async () => {
	expect(await getPosition()).toEqual({
		status: "available",
		position: {
			lat: 37.5657,
			lng: 126.9912,
			accuracyMeters: 12,
			ageMs: 2000,
			isMocked: false,
		},
	});
});

test("marks a mocked position", async () => {
	setReading({ mocked: true });

	expect((await getPosition()).position.isMocked).toBe(true);
});

test("leaves a missing accuracy null", async () => {
	setReading({ coords: { ...COORDS, accuracy: null } });

	expect((await getPosition()).position.accuracyMeters).toBeNull();
});

test.each([
	[true, "High"],
	[false, "Balanced"],
])(
	"isPrecise=%s reads at %s accuracy with no settings dialog",
	async (isPrecise, accuracyName) => {
		await getPosition({ isPrecise });

		expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith({
			accuracy: Location.Accuracy[accuracyName],
			mayShowUserSettingsDialog: false,
		});
	},
);

test("reports that location services are off", async () => {
	Location.hasServicesEnabledAsync.mockResolvedValue(false);

	expect(await getPosition()).toEqual({ status: "servicesOff" });
});

test.each([
	{
		permission: UNDETERMINED,
		shouldPrompt: false,
		status: "permissionUndetermined",
	},
	{ permission: UNDETERMINED, shouldPrompt: true, status: "available" },
	{ permission: DENIED, shouldPrompt: true, status: "permissionDenied" },
])(
	"permission=$permission.status with shouldPrompt=$shouldPrompt gives $status",
	async ({ permission, shouldPrompt, status }) => {
		setPermission(permission);

		expect(await getPosition({ shouldPrompt })).toMatchObject({ status });
	},
);

test("reports a refused prompt", async () => {
	setPermission(UNDETERMINED);
	Location.requestForegroundPermissionsAsync.mockResolvedValue(DENIED);

	expect(await getPosition({ shouldPrompt: true })).toEqual({
		status: "permissionDenied",
	});
});

describe.each([
	["ios", "reduced"],
	["android", "coarse"],
])("with %s accuracy=%s", (platform, accuracy) => {
	test.each([
		[true, "approximate"],
		[false, "available"],
	])("isPrecise=%s gives %s", async (isPrecise, status) => {
		setPermission({ ...GRANTED, [platform]: { accuracy } });

		expect(await getPosition({ isPrecise })).toMatchObject({ status });
	});
});

test("times out when the reading hangs", async () => {
	Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

	const resultPromise = getPosition();
	await jest.advanceTimersByTimeAsync(15_000);

	expect(await resultPromise).toEqual({ status: "timedOut" });
});

test("resolves when the reading fails", async () => {
	Location.getCurrentPositionAsync.mockRejectedValue(
		createNativeError("ERR_CURRENT_LOCATION_IS_UNAVAILABLE"),
	);

	expect(await getPosition()).toEqual({ status: "timedOut" });
});
