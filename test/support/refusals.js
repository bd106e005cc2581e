import { getErrorCode } from "../../functions/domain/errors.js";

export const expectRefusal = (callPromise, code, details) =>
	expect(callPromise).rejects.toMatchObject({ details: { code, ...details } });

/** Resolves to "OK" or to the ErrorCode of the refusal, and rejects on any other failure. */
export const getOutcome = (callPromise) =>
	callPromise.then(
		() => "OK",
		(error) => getErrorCode(error) ?? Promise.reject(error),
	);
