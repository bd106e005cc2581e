import { createFunctions } from "../createFunctions.js";
import { SECRETS } from "../params.js";

let productionFunctions;

beforeAll(() => {
	// Keeps Google's libraries from looking for a metadata server.
	process.env.METADATA_SERVER_DETECTION = "none";
	productionFunctions = jest.requireActual("../index.js");
});

test("exports exactly the functions that createFunctions builds", () => {
	const expectedNames = Object.keys(createFunctions({})).sort();

	expect(Object.keys(productionFunctions).sort()).toEqual(expectedNames);
});

test("binds the secrets to every function", () => {
	const expectedVariables = Object.values(SECRETS).map(({ name }) => ({
		key: name,
	}));

	for (const { __endpoint: endpoint } of Object.values(productionFunctions))
		expect(endpoint.secretEnvironmentVariables).toEqual(expectedVariables);
});
