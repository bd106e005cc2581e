import { DomainError, ErrorCode } from "../domain/errors.js";

const KakaoErrorCode = {
	MALFORMED_REQUEST: -2,
	NOT_LINKED: -101,
	INVALID_TOKEN: -401,
};
const REFUSAL_CODES = [
	KakaoErrorCode.MALFORMED_REQUEST,
	KakaoErrorCode.INVALID_TOKEN,
];

// An id is a 64-bit integer, which JSON.parse would round.
const parseBody = (text) =>
	JSON.parse(text.replace(/([{,]\s*"id"\s*:\s*)(\d+)/, '$1"$2"'));

/** `getSettings` returns `{ appId, adminKey }`. */
export const createKakaoClient = ({
	origin,
	getSettings,
	timeoutMs = 5000,
}) => {
	const sendRequest = async (path, { authorization, form }) => {
		try {
			const response = await fetch(origin + path, {
				method: form ? "POST" : "GET",
				headers: { Authorization: authorization },
				body: form && new URLSearchParams(form),
				signal: AbortSignal.timeout(timeoutMs),
			});
			return {
				status: response.status,
				body: parseBody(await response.text()),
			};
		} catch (error) {
			throw new DomainError(
				ErrorCode.PROVIDER_UNAVAILABLE,
				`Kakao request to path=${path} failed with ${error.name}`,
			);
		}
	};

	const getTokenInfo = async (authorization) => {
		const { status, body } = await sendRequest("/v1/user/access_token_info", {
			authorization,
		});
		if (status === 200 && body.id) return body;
		throw new DomainError(
			REFUSAL_CODES.includes(body.code)
				? ErrorCode.SIGN_IN_REFUSED
				: ErrorCode.PROVIDER_UNAVAILABLE,
			`Kakao token check returned status=${status}, code=${body.code}`,
		);
	};

	// The nickname only prefills a form, so a failure must not stop the sign-in.
	const getNickname = (authorization) =>
		sendRequest("/v2/user/me", { authorization }).then(
			({ body }) => body.kakao_account?.profile?.nickname ?? null,
			() => null,
		);

	return {
		verifyAccessToken: async (accessToken) => {
			const { appId } = getSettings();
			const authorization = `Bearer ${accessToken}`;
			const tokenInfo = await getTokenInfo(authorization);
			// Kakao accepts the tokens of every app, and user ids are unique only within one.
			if (String(tokenInfo.app_id) !== appId) {
				throw new DomainError(
					ErrorCode.SIGN_IN_REFUSED,
					`accessToken belongs to another app: app_id=${tokenInfo.app_id}`,
				);
			}
			return {
				kakaoUserId: tokenInfo.id,
				nickname: await getNickname(authorization),
			};
		},
		unlinkUser: async (kakaoUserId) => {
			const { status, body } = await sendRequest("/v1/user/unlink", {
				authorization: `KakaoAK ${getSettings().adminKey}`,
				form: { target_id_type: "user_id", target_id: kakaoUserId },
			});
			if (status !== 200 && body.code !== KakaoErrorCode.NOT_LINKED)
				throw new Error(
					`Kakao unlink returned status=${status}, code=${body.code}`,
				);
		},
	};
};
