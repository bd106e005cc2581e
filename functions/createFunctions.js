import { mapValues } from "es-toolkit";
import * as accountFunctions from "./accountFunctions.js";
import * as barFunctions from "./barFunctions.js";
import * as barImportFunctions from "./barImportFunctions.js";
import * as barSettingsFunctions from "./barSettingsFunctions.js";
import * as cardFunctions from "./cardFunctions.js";
import * as cardRegistrationFunctions from "./cardRegistrationFunctions.js";
import * as catalogFunctions from "./catalogFunctions.js";
import * as chargeFunctions from "./chargeFunctions.js";
import * as clockFunctions from "./clockFunctions.js";
import * as menuFunctions from "./menuFunctions.js";
import * as notificationFunctions from "./notificationFunctions.js";
import * as ownerAssignmentFunctions from "./ownerAssignmentFunctions.js";
import * as penaltyFunctions from "./penaltyFunctions.js";
import * as photoFunctions from "./photoFunctions.js";
import * as pushFunctions from "./pushFunctions.js";
import * as reservationFunctions from "./reservationFunctions.js";
import * as reservationRequestFunctions from "./reservationRequestFunctions.js";
import * as reviewFunctions from "./reviewFunctions.js";
import * as reviewReportFunctions from "./reviewReportFunctions.js";
import * as seatAlertFunctions from "./seatAlertFunctions.js";
import * as seatBlockFunctions from "./seatBlockFunctions.js";
import * as signInFunctions from "./signInFunctions.js";
import * as supportFunctions from "./supportFunctions.js";
import * as sweepFunctions from "./sweepFunctions.js";
import * as tableSessionFunctions from "./tableSessionFunctions.js";
import * as withdrawalFunctions from "./withdrawalFunctions.js";

const FUNCTION_FACTORIES = {
	...accountFunctions,
	...barFunctions,
	...barImportFunctions,
	...barSettingsFunctions,
	...cardFunctions,
	...cardRegistrationFunctions,
	...catalogFunctions,
	...chargeFunctions,
	...clockFunctions,
	...menuFunctions,
	...notificationFunctions,
	...ownerAssignmentFunctions,
	...penaltyFunctions,
	...photoFunctions,
	...pushFunctions,
	...reservationFunctions,
	...reservationRequestFunctions,
	...reviewFunctions,
	...reviewReportFunctions,
	...seatAlertFunctions,
	...seatBlockFunctions,
	...signInFunctions,
	...supportFunctions,
	...sweepFunctions,
	...tableSessionFunctions,
	...withdrawalFunctions,
};

/**
 * Builds every Cloud Function around `services`: firestore, adminAuth, clock,
 * paymentGateway, pushSender, kakaoClient, appleClient and getIdentityHashKey.
 */
export const createFunctions = (services) =>
	mapValues(FUNCTION_FACTORIES, (createFunction) => createFunction(services));
