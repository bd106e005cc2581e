import { once } from "es-toolkit";
import { clearEmulatorData, connectAdminSdk } from "../../dev/adminSdk.js";
import {
	callEmulatedFunction,
	callEmulatedFunctionAs,
} from "../../dev/emulatedFunctions.js";
import { GatewayMode } from "../../dev/fakes/fakePaymentGateway.js";
import { createDatabase } from "./database.js";
import { DEFAULT_NOW } from "./time.js";

/**
 * The emulated project as an app meets it, triggers included. It has one clock
 * and one set of fakes, so its users run one at a time. The clock keeps running.
 */
export const connectBackend = once(() => {
	const adminSdk = connectAdminSdk();
	const { adminAuth } = adminSdk;
	const database = createDatabase(adminSdk);

	const setServerNow = (instant) =>
		callEmulatedFunction("devSetClock", { nowMs: instant.getTime() });
	const setGatewayMode = (mode) =>
		callEmulatedFunction("devSetGatewayMode", { mode });
	const setPushReachable = (isReachable) =>
		callEmulatedFunction("devSetPushReachable", { isReachable });

	return {
		...adminSdk,
		...database,
		setServerNow,
		setGatewayMode,
		setPushReachable,
		callAs: callEmulatedFunctionAs,
		runSweeps: () => callEmulatedFunction("devRunSweeps"),
		/** The gateway keeps the charges of earlier tests too. */
		findCharge: async (orderId) =>
			(await callEmulatedFunction("devListCharges")).find(
				(charge) => charge.orderId === orderId,
			),
		/** Leaves the stations and nothing else. */
		resetBackend: async () => {
			await clearEmulatorData();
			await Promise.all([
				database.seedStations(),
				setServerNow(DEFAULT_NOW),
				setGatewayMode(GatewayMode.NORMAL),
				setPushReachable(true),
			]);
		},
		createSignInToken: async ({ id, role, barId }) => {
			await adminAuth.importUsers([{ uid: id, customClaims: { role, barId } }]);
			return adminAuth.createCustomToken(id);
		},
	};
});
