import { screen, waitFor } from "@testing-library/react-native";

export const listShownBarNames = () =>
	screen.queryAllByTestId("bar-name").map(({ props }) => props.children);

/** Waits until the visible screen's cards are exactly `expectedNames`, in order. */
export const waitForBarNames = (expectedNames) =>
	waitFor(() => expect(listShownBarNames()).toEqual(expectedNames));
