import { DomainError, ErrorCode } from "../../functions/domain/errors.js";

const KAKAO_TOKEN_PREFIX = "test-kakao-";

export const createKakaoTestToken = (kakaoUserId) =>
	KAKAO_TOKEN_PREFIX + kakaoUserId;

export const createFakeKakaoClient = () => {
	const unlinkedUserIds = [];
	return {
		verifyAccessToken: async (accessToken) => {
			if (!accessToken.startsWith(KAKAO_TOKEN_PREFIX)) {
				throw new DomainError(
					ErrorCode.SIGN_IN_REFUSED,
					`accessToken lacks prefix=${KAKAO_TOKEN_PREFIX}`,
				);
			}
			return {
				kakaoUserId: accessToken.slice(KAKAO_TOKEN_PREFIX.length),
				nickname: null,
			};
		},
		unlinkUser: async (kakaoUserId) => {
			unlinkedUserIds.push(kakaoUserId);
		},
		listUnlinkedUserIds: () => unlinkedUserIds,
	};
};

export const createFakeAppleClient = () => {
	const revokedCodes = [];
	return {
		revokeAuthorization: async ({ code }) => {
			revokedCodes.push(code);
		},
		listRevokedCodes: () => revokedCodes,
	};
};
