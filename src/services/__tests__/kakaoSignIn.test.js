import { initializeKakaoSDK } from "@react-native-kakao/core";
import {
	isKakaoTalkLoginAvailable,
	login,
	logout,
} from "@react-native-kakao/user";
import { createNativeError } from "../../../test/support/nativeErrors";
import { createKakaoSignIn } from "../kakaoSignIn";

jest.mock("@react-native-kakao/core", () => ({
	initializeKakaoSDK: jest.fn(),
}));
jest.mock("@react-native-kakao/user", () => ({
	isKakaoTalkLoginAvailable: jest.fn(),
	login: jest.fn(),
	logout: jest.fn(),
}));

let kakaoSignIn;

beforeEach(() => {
	jest.resetAllMocks();
	isKakaoTalkLoginAvailable.mockResolvedValue(true);
	kakaoSignIn = createKakaoSignIn({ nativeAppKey: "app-key" });
});

test("initializes the SDK with the app key", () => {
	expect(initializeKakaoSDK).toHaveBeenCalledWith("app-key");
});

test("returns the access token", async () => {
	login.mockResolvedValue({
		accessToken: "access-1",
		refreshToken: "refresh-1",
	});

	expect(await kakaoSignIn.requestCredentials()).toEqual({
		accessToken: "access-1",
		displayName: null,
	});
});

test.each(["Cancelled", "AccessDenied"])(
	"returns null after %s, with no second attempt",
	async (code) => {
		login.mockRejectedValue(createNativeError(code));

		expect(await kakaoSignIn.requestCredentials()).toBeNull();
		expect(login).toHaveBeenCalledTimes(1);
	},
);

test("falls back to the Kakao account page when KakaoTalk fails", async () => {
	login
		.mockRejectedValueOnce(createNativeError("Unknown"))
		.mockResolvedValue({ accessToken: "access-1" });

	await kakaoSignIn.requestCredentials();

	expect(login).toHaveBeenLastCalledWith({ useKakaoAccountLogin: true });
});

test("opens the Kakao account page only once without KakaoTalk", async () => {
	isKakaoTalkLoginAvailable.mockResolvedValue(false);
	login.mockRejectedValue(createNativeError("Unknown"));

	await Promise.allSettled([kakaoSignIn.requestCredentials()]);

	expect(login).toHaveBeenCalledTimes(1);
});

test.each([
	["Misconfigured", "SIGN_IN_REFUSED"],
	["ServerError", "PROVIDER_UNAVAILABLE"],
])("reports %s as %s", async (nativeCode, code) => {
	login.mockRejectedValue(createNativeError(nativeCode));

	await expect(kakaoSignIn.requestCredentials()).rejects.toMatchObject({
		details: { code },
	});
});

test.each(["signOut", "revokeAccess"])(
	"%s logs out, also when Kakao no longer knows the token",
	async (operation) => {
		logout.mockRejectedValue(createNativeError("InvalidToken"));

		await kakaoSignIn[operation]();

		expect(logout).toHaveBeenCalledTimes(1);
	},
);
