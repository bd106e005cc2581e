import { getEmulatorFunctionsUrl } from "./addresses.js";

/** Calls a callable on the running emulators over plain HTTP, with no Firebase app. */
export const callEmulatedFunction = async (name, data = {}, headers = {}) => {
	const response = await fetch(`${getEmulatorFunctionsUrl()}/${name}`, {
		method: "POST",
		headers: { "Content-Type": "application/json", ...headers },
		body: JSON.stringify({ data }),
	});
	if (!response.ok)
		throw new Error(
			`${name} returned status=${response.status}: ${await response.text()}`,
		);
	return (await response.json()).result;
};

const encodeJwtPart = (value) =>
	Buffer.from(JSON.stringify(value)).toString("base64url");

// The Functions emulator accepts an unsigned ID token.
const createIdToken = ({ id, role, barId }) =>
	`${encodeJwtPart({ alg: "none" })}.${encodeJwtPart({ sub: id, role, barId })}.`;

export const callEmulatedFunctionAs = (user, name, data) =>
	callEmulatedFunction(name, data, {
		Authorization: `Bearer ${createIdToken(user)}`,
	});
