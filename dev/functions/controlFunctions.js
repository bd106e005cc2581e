import { boolean, object, string } from "yup";
import { allowAnyone } from "../../functions/access.js";
import {
	defineCallable,
	defineCreateTrigger,
	defineHttpEndpoint,
} from "../../functions/defineFunction.js";
import {
	createEnumSchema,
	epochMsSchema,
} from "../../functions/domain/schemas.js";
import { GatewayMode } from "../fakes/fakePaymentGateway.js";

// The dev runner, the dev menu and the tests drive the fakes through these functions.

const SWEEP_NAMES = [
	"expireReservationRequests",
	"markNoShows",
	"closeOverdueTableSessions",
	"sendCancellationReminders",
	"reconcileOrders",
	"retryCardRemovals",
	"retryWithdrawals",
	"finishAbandonedImports",
];

const defineControl = (fields, handler) =>
	defineCallable({ authorize: allowAnyone, schema: object(fields), handler });

export const devCheckHealth = defineHttpEndpoint({
	handler: ({ response }) => response.sendStatus(200),
});

export const devSetClock = defineControl(
	{ nowMs: epochMsSchema },
	({ clock, payload }) => clock.setNow(new Date(payload.nowMs)),
);

/** The emulator never fires a schedule. */
export const devRunSweeps = defineControl({}, async ({ productFunctions }) => {
	for (const name of SWEEP_NAMES) await productFunctions[name].run({});
});

export const devSetGatewayMode = defineControl(
	{ mode: createEnumSchema(GatewayMode) },
	({ paymentGateway, payload }) => paymentGateway.setMode(payload.mode),
);

export const devGetGatewayMode = defineControl({}, ({ paymentGateway }) =>
	paymentGateway.getMode(),
);

export const devListCharges = defineControl({}, ({ paymentGateway }) =>
	paymentGateway.listCharges(),
);

export const devSetPushReachable = defineControl(
	{ isReachable: boolean().required() },
	({ pushSender, payload }) => pushSender.setReachable(payload.isReachable),
);

export const devListPushMessages = defineControl(
	{ token: string().required() },
	({ pushSender, payload }) =>
		pushSender.listMessages().filter(({ token }) => token === payload.token),
);

// The rules make a client stamp a call with real time. The owner's queue measures
// its age on the fake clock, so the stamp moves there.
export const devShiftServiceCallTime = defineCreateTrigger({
	collectionName: "serviceCalls",
	handler: async ({ snapshot, now }) => {
		const stampAgeMs =
			snapshot.createTime.toMillis() - snapshot.get("createdAt").toMillis();
		const isStampedByClient = Math.abs(stampAgeMs) < 5000;
		if (isStampedByClient) await snapshot.ref.update({ createdAt: now });
	},
});
