import { screen } from "@testing-library/react-native";
import { MenuCategory } from "../../functions/domain/enums";
import { getFridayTime } from "./time";

/** Seats a guest at a bar that serves a ₩10,000 Highball and ₩15,000 Skewers. */
export const seedSeatedGuest = async (app, guestFields) => {
	const [guest, bar] = await Promise.all([
		app.seedGuest(guestFields),
		app.seedBar(),
	]);
	const [session, highball, skewers] = await Promise.all([
		app.seedTableSession(guest, bar),
		app.seedMenuItem(bar, { name: "Highball", priceKrw: 10_000 }),
		app.seedMenuItem(bar, {
			name: "Skewers",
			priceKrw: 15_000,
			category: MenuCategory.FOOD,
		}),
		app.setServerNow(getFridayTime("20:10")),
	]);
	return { guest, bar, session, highball, skewers };
};

export const launchAtTable = async (app, { guest, session }) => {
	await app.launchAs(guest, "TableSession", { reservationId: session.id });
	await screen.findByTestId("swipe-track");
};

/** Seeds a seated guest and shows their table. */
export const openGuestTable = async (app, guestFields) => {
	const table = await seedSeatedGuest(app, guestFields);
	await launchAtTable(app, table);
	return table;
};

export const waitForPointsBalance = (app, guest, expectedBalance) =>
	app.waitForRecord(`users/${guest.id}`, { pointsBalance: expectedBalance });
