import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { ActionSheetIOS, Platform } from "react-native";
import { State } from "react-native-gesture-handler";
import {
	fireGestureHandler,
	getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";

const TRACK_WIDTH = 350;

/** Waits for an enabled control with `role` and `name`, and presses the topmost one. */
export const pressControl = async (role, name) => {
	const controls = await screen.findAllByRole(role, { name, disabled: false });
	fireEvent.press(controls.at(-1));
};

export const pressButton = (name) => pressControl("button", name);

/** A bottom tab is a button on iOS and a tab on Android. */
export const pressBottomTab = (name) => pressControl(/button|tab/, name);

export const typeText = async (label, text) =>
	fireEvent.changeText(await screen.findByLabelText(label), text);

export const setSwitch = async (label, isOn) =>
	fireEvent(await screen.findByLabelText(label), "valueChange", isOn);

/** `state` holds the expected accessibility state, such as `{ disabled: true }`. */
export const findButton = (name, state) =>
	screen.findByRole("button", { name, ...state });

export const waitForTextRemoval = (text) =>
	waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());

/** Counts the list's data, since a virtualized list renders only part of it. */
export const waitForRowCount = (listTestId, expectedCount) =>
	waitFor(() =>
		expect(screen.getByTestId(listTestId).props.data).toHaveLength(
			expectedCount,
		),
	);

export const scrollToListEnd = (listTestId) =>
	fireEvent(screen.getByTestId(listTestId), "endReached");

// Android's sheet ignores a press until it has animated in, and selects once it has closed.
const pressUntilSheetCloses = async (label) => {
	const option = await findButton(label);
	await waitFor(() => {
		fireEvent.press(option);
		expect(option).not.toBeOnTheScreen();
	});
};

/** Chooses from the sheet of useOptionSheet, which is native on iOS. */
export const chooseOption = async (label) => {
	if (Platform.OS === "android") return pressUntilSheetCloses(label);

	const [{ options }, onSelect] =
		ActionSheetIOS.showActionSheetWithOptions.mock.lastCall;
	expect(options).toContain(label);
	await act(async () => onSelect(options.indexOf(label)));
};

/** Drags the visible SwipeSlider by `distanceRatio` of its track, once it is enabled. */
export const swipeSlider = async (distanceRatio = 1) => {
	await waitFor(() => expect(screen.getByTestId("swipe-track")).toBeEnabled());
	fireEvent(screen.getByTestId("swipe-track"), "layout", {
		nativeEvent: { layout: { width: TRACK_WIDTH } },
	});
	// The gesture handler picks up the new callbacks one tick later.
	await act(() => new Promise(setImmediate));

	const translationX = TRACK_WIDTH * distanceRatio;
	await act(async () =>
		fireGestureHandler(getByGestureTestId("swipe-gesture"), [
			{ state: State.BEGAN },
			{ state: State.ACTIVE, translationX },
			{ state: State.END, translationX },
		]),
	);
};
