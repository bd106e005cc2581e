import stations from "../../data/stations.json" with { type: "json" };
import { updateCatalog } from "../../functions/repositories/catalog.js";
import { replaceStations } from "../../functions/repositories/stations.js";
import content from "./content.json" with { type: "json" };
import { addDemoAccounts } from "./demoAccounts.js";
import { addDemoBars, TOUR_BAR_NAME } from "./demoBars.js";
import { addGuestHistory, planGuestVisits } from "./demoGuestHistory.js";
import {
	addCurrentNight,
	addSalesHistory,
	fileComplaints,
} from "./demoOwnerNight.js";
import { addRecord } from "./seedWriter.js";

export const isDatabaseEmpty = async (firestore) =>
	(await firestore.collection("bars").limit(1).get()).empty;

/** Fills the running emulators with invented bars, people and visits. */
export const seedDemoData = async ({ firestore, adminAuth }, now) => {
	const seed = { firestore, adminAuth, batch: firestore.batch(), now };

	const bars = await addDemoBars(seed);
	const bar = bars.find(({ name }) => name === TOUR_BAR_NAME);
	const { owner, guest, otherGuests } = await addDemoAccounts(seed, bar);
	addGuestHistory(seed, guest, bars);
	const pastOrders = addSalesHistory(seed, otherGuests, bar);
	addCurrentNight(seed, otherGuests, bar);
	content.faqs.forEach((faq, order) =>
		addRecord(seed, "faqs", { ...faq, order }),
	);

	await replaceStations(firestore, stations);
	await seed.batch.commit();
	await updateCatalog(
		firestore,
		bars.map(({ id }) => id),
	);

	await planGuestVisits({ guest, owner, bar, now });
	await fileComplaints({ firestore, owner, order: pastOrders.at(-1) });
};
