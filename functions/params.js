import { mapValues } from "es-toolkit";
import {
	defineBoolean,
	defineSecret,
	defineString,
	projectID,
} from "firebase-functions/params";
import { getAppleCallbackUrl } from "./domain/appIdentity.js";
import { getFunctionsUrl, requireSettings } from "./domain/settings.js";

// The production settings, described in docs/deployment.md. A parameter has no
// value while the Firebase CLI loads the code, so each is read when it is used.

const gatewayUrl = defineString("PAYMENT_GATEWAY_URL");
const kakaoAppId = defineString("KAKAO_APP_ID");
const appleTeamId = defineString("APPLE_TEAM_ID");
const appleServicesId = defineString("APPLE_SERVICES_ID");
const appleKeyId = defineString("APPLE_SIGN_IN_KEY_ID");
const apnsKeyId = defineString("APNS_KEY_ID");
const isApnsSandbox = defineBoolean("APNS_USE_SANDBOX", { default: false });

export const SECRETS = {
	gatewaySecret: defineSecret("PAYMENT_GATEWAY_SECRET"),
	kakaoAdminKey: defineSecret("KAKAO_ADMIN_KEY"),
	applePrivateKey: defineSecret("APPLE_SIGN_IN_PRIVATE_KEY"),
	apnsPrivateKey: defineSecret("APNS_PRIVATE_KEY"),
	identityHashKey: defineSecret("IDENTITY_HASH_KEY"),
};

// A secret that was set from a file ends with a newline.
const readParam = (param) =>
	requireSettings({ [param.name]: param.value().trim() })[param.name];

const readParams = (params) => mapValues(params, readParam);

export const getGatewaySettings = () => {
	const settings = readParams({
		baseUrl: gatewayUrl,
		secret: SECRETS.gatewaySecret,
	});
	if (!settings.baseUrl.startsWith("https://"))
		throw new Error(`${gatewayUrl.name} must start with https://`);
	return settings;
};

export const getKakaoSettings = () =>
	readParams({ appId: kakaoAppId, adminKey: SECRETS.kakaoAdminKey });

export const getAppleSettings = () => ({
	...readParams({
		teamId: appleTeamId,
		servicesId: appleServicesId,
		keyId: appleKeyId,
		privateKey: SECRETS.applePrivateKey,
	}),
	callbackUrl: getAppleCallbackUrl(getFunctionsUrl(projectID.value())),
});

export const getApnsOptions = () => ({
	token: readParams({
		teamId: appleTeamId,
		keyId: apnsKeyId,
		key: SECRETS.apnsPrivateKey,
	}),
	production: !isApnsSandbox.value(),
});

export const getIdentityHashKey = () => readParam(SECRETS.identityHashKey);
