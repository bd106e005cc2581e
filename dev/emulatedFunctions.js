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
