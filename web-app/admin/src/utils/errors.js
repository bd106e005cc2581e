import { ErrorCode, getErrorCode } from "@hanjari/functions/domain/errors";
import { TimeoutError } from "es-toolkit";
import i18n from "../config/i18n.js";

// Firebase codes without their service prefix. A callable that gets no response reports "internal".
const UNREACHABLE_CODES = [
	"deadline-exceeded",
	"internal",
	"network-request-failed",
	"unavailable",
];
const MESSAGE_KEY_BY_CODE = {
	"permission-denied": ErrorCode.PERMISSION_DENIED,
	"popup-blocked": "POPUP_BLOCKED",
	unauthenticated: ErrorCode.UNAUTHENTICATED,
};

const getMessageKey = (error) => {
	const firebaseCode = String(error.code).split("/").at(-1);
	if (error instanceof TimeoutError || UNREACHABLE_CODES.includes(firebaseCode))
		return "UNREACHABLE";
	return getErrorCode(error) ?? MESSAGE_KEY_BY_CODE[firebaseCode];
};

/** The one place where an error becomes the operator's words. */
export const getErrorMessage = (error) =>
	i18n.t([`errors.${getMessageKey(error)}`, "errors.UNKNOWN"], {
		context: error.details?.reason,
		replace: error.details,
	});

/** `rule` is the type of a failed Yup test or an ImportRule. */
export const getValidationMessage = ({ rule, params }) =>
	i18n.t([`validation.${rule}`, "validation.invalid"], { replace: params });
