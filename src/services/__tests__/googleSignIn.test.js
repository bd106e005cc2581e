import { GoogleSignin } from "@react-native-google-signin/google-signin";
import { createNativeError } from "../../../test/support/nativeErrors";
import { createGoogleSignIn } from "../googleSignIn";

jest.mock("@react-native-google-signin/google-signin", () => ({
	GoogleSignin: {
		configure: jest.fn(),
		hasPlayServices: jest.fn(),
		signIn: jest.fn(),
		signOut: jest.fn(),
		revokeAccess: jest.fn(),
	},
}));

const CLIENT_IDS = { webClientId: "web-id", iosClientId: "ios-id" };

let googleSignIn;

const resolveSignIn = (idToken) =>
	GoogleSignin.signIn.mockResolvedValue({
		type: "success",
		data: { idToken, user: { name: "김하늘" } },
	});

beforeEach(() => {
	jest.resetAllMocks();
	resolveSignIn("id-token");
	googleSignIn = createGoogleSignIn(CLIENT_IDS);
});

test("configures both client ids", () => {
	expect(GoogleSignin.configure).toHaveBeenCalledWith(CLIENT_IDS);
});

test("returns the ID token and the name", async () => {
	expect(await googleSignIn.requestCredentials()).toEqual({
		idToken: "id-token",
		displayName: "김하늘",
	});
});

test("signs the previous account out before it opens the chooser", async () => {
	await googleSignIn.requestCredentials();

	expect(GoogleSignin.signOut.mock.invocationCallOrder[0]).toBeLessThan(
		GoogleSignin.signIn.mock.invocationCallOrder[0],
	);
});

test("returns null when the user cancels", async () => {
	GoogleSignin.signIn.mockResolvedValue({ type: "cancelled", data: null });

	expect(await googleSignIn.requestCredentials()).toBeNull();
});

test("refuses a result without an ID token", async () => {
	resolveSignIn(null);

	await expect(googleSignIn.requestCredentials()).rejects.toMatchObject({
		details: { code: "SIGN_IN_REFUSED" },
	});
});

test.each([
	["hasPlayServices", "PLAY_SERVICES_NOT_AVAILABLE", "PROVIDER_UNAVAILABLE"],
	["signIn", "ASYNC_OP_IN_PROGRESS", "PROVIDER_UNAVAILABLE"],
	["signIn", "10", "SIGN_IN_REFUSED"],
])(
	"reports a %s error with code=%s as %s",
	async (operation, nativeCode, code) => {
		GoogleSignin[operation].mockRejectedValue(createNativeError(nativeCode));

		await expect(googleSignIn.requestCredentials()).rejects.toMatchObject({
			details: { code },
		});
	},
);

test.each(["signOut", "revokeAccess"])(
	"passes %s to Google",
	async (operation) => {
		await googleSignIn[operation]();

		expect(GoogleSignin[operation]).toHaveBeenCalledTimes(1);
	},
);
