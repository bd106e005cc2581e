import { subscribe } from "node:diagnostics_channel";
import { mapValues } from "es-toolkit";
import { createFunctions } from "../../functions/createFunctions.js";
import { connectAdminSdk } from "../adminSdk.js";
import { createFakeServerServices } from "../fakes/fakeServerServices.js";
import * as controlFunctions from "./controlFunctions.js";

// In single-process mode the emulator names the next function over IPC, then
// sends its request. On a reused connection the request can overtake that
// message and reach the previous function, so no connection is reused.
subscribe("http.server.request.start", ({ response }) =>
	response.setHeader("Connection", "close"),
);

const services = { ...connectAdminSdk(), ...createFakeServerServices() };
const productFunctions = createFunctions(services);

const cloudFunctions = {
	...productFunctions,
	...mapValues({ ...controlFunctions }, (createFunction) =>
		createFunction({ ...services, productFunctions }),
	),
};

// The emulator loads this file with require(), which returns this export, so
// the function names need no second list.
export { cloudFunctions as "module.exports" };
