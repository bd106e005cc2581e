import { subscribe } from "node:diagnostics_channel";
import { mapValues } from "es-toolkit";
import { createFunctions } from "../../functions/createFunctions.js";
import { connectAdminSdk } from "../adminSdk.js";
import { createFakeServerServices } from "../fakes/fakeServerServices.js";
import * as baselineFunctions from "./baselineFunctions.js";
import * as controlFunctions from "./controlFunctions.js";

// In single-process mode the emulator names the next function over IPC, then
// sends its request. On a reused connection the request can overtake that
// message and reach the previous function, so no connection is reused.
subscribe("http.server.request.start", ({ response }) =>
	response.setHeader("Connection", "close"),
);

const services = { ...connectAdminSdk(), ...createFakeServerServices() };
const productFunctions = createFunctions(services);

const devFunctions = mapValues(
	{ ...controlFunctions, ...baselineFunctions },
	(createFunction) => createFunction({ ...services, productFunctions }),
);

// The emulator kills the process when a trigger throws, as one can after a test
// has cleared the database. That would reset the fakes and drop other calls.
const withErrorLogging = (cloudFunction) => {
	const runFunction = async (...args) => {
		try {
			await cloudFunction(...args);
		} catch (error) {
			console.error(error);
		}
	};
	return Object.assign(runFunction, cloudFunction);
};

const cloudFunctions = mapValues(
	{ ...productFunctions, ...devFunctions },
	withErrorLogging,
);

// The emulator loads this file with require(), which returns this export, so
// the function names need no second list.
export { cloudFunctions as "module.exports" };
