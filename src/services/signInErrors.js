import { DomainError, ErrorCode } from "@hanjari/functions/domain/errors";

/** Converts a sign-in library's error; `refusalCodes` are those that mean a refusal. */
export const toSignInError = (provider, error, refusalCodes) =>
	new DomainError(
		refusalCodes.includes(error.code)
			? ErrorCode.SIGN_IN_REFUSED
			: ErrorCode.PROVIDER_UNAVAILABLE,
		`provider=${provider} failed with code=${error.code}: ${error.message}`,
	);
