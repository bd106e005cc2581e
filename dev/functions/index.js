import { mapValues } from "es-toolkit";
import { createFunctions } from "../../functions/createFunctions.js";
import { connectAdminSdk } from "../adminSdk.js";
import { createFakeServerServices } from "../fakes/fakeServerServices.js";
import * as controlFunctions from "./controlFunctions.js";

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
