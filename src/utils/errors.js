import {
	DomainError,
	ErrorCode,
	getErrorCode,
} from "@hanjari/functions/domain/errors";
import { TimeoutError } from "es-toolkit";
import i18n from "../config/i18n";

/** Failures that arise on the phone; the server's are in ErrorCode. */
const ClientErrorCode = {
	OFFLINE: "OFFLINE",
	UNREACHABLE: "UNREACHABLE",
	UNKNOWN: "UNKNOWN",
};

const CODE_BY_FIREBASE_CODE = {
	"auth/network-request-failed": ClientErrorCode.UNREACHABLE,
	"deadline-exceeded": ClientErrorCode.UNREACHABLE,
	"functions/deadline-exceeded": ClientErrorCode.UNREACHABLE,
	"functions/internal": ClientErrorCode.UNREACHABLE,
	"functions/unauthenticated": ErrorCode.UNAUTHENTICATED,
	"functions/unavailable": ClientErrorCode.UNREACHABLE,
	"permission-denied": ErrorCode.PERMISSION_DENIED,
	unavailable: ClientErrorCode.UNREACHABLE,
};

export const createOfflineError = () =>
	new DomainError(ClientErrorCode.OFFLINE, "the device has no network");

export const createUnreachableError = (request) =>
	new DomainError(
		ClientErrorCode.UNREACHABLE,
		`the server did not answer ${request}`,
	);

/** Returns an ErrorCode or a ClientErrorCode for any error. */
export const classifyError = (error) => {
	if (error instanceof TimeoutError) return ClientErrorCode.UNREACHABLE;
	return (
		getErrorCode(error) ??
		CODE_BY_FIREBASE_CODE[error.code] ??
		ClientErrorCode.UNKNOWN
	);
};

/** The one place where an error becomes the user's words. */
export const getErrorMessage = (error) =>
	i18n.t([`errors.${classifyError(error)}`, "errors.UNKNOWN"], {
		replace: error.details,
	});
