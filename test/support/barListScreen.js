import { screen, waitFor } from "@testing-library/react-native";
import { seedBarsNearStations } from "./discoverySeeds";

/** Opens Home as a new guest, and resolves to the bars seeded from `barSpecs`. */
export const openHome = async (app, barSpecs) => {
	const bars = await seedBarsNearStations(app, barSpecs);
	await app.launchAs(await app.seedGuest());
	await screen.findByText(/^Bars tonight \d/);
	return bars;
};

export const listShownBarNames = () =>
	screen.queryAllByTestId("bar-name").map(({ props }) => props.children);

/** Waits until the visible screen's cards are exactly `expectedNames`, in order. */
export const waitForBarNames = (expectedNames) =>
	waitFor(() => expect(listShownBarNames()).toEqual(expectedNames));
