import "../../../config/i18n";
import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { swipeSlider } from "../../../../test/support/interactions";
import SwipeSlider from "../SwipeSlider";

const renderSlider = (onComplete = jest.fn()) => {
	render(
		<SwipeSlider
			label="Swipe to pay"
			pendingLabel="Paying"
			onComplete={onComplete}
		/>,
	);
	return onComplete;
};

beforeEach(() => onlineManager.setOnline(true));

test("completes after a full swipe", async () => {
	const onComplete = renderSlider();

	await swipeSlider();

	expect(onComplete).toHaveBeenCalledTimes(1);
});

test("ignores a swipe that stops halfway", async () => {
	const onComplete = renderSlider();

	await swipeSlider(0.5);

	expect(onComplete).not.toHaveBeenCalled();
});

test("is disabled while its action runs", async () => {
	renderSlider(() => new Promise(() => {}));

	await swipeSlider();

	expect(screen.getByRole("button", { name: "Paying" })).toBeDisabled();
});

test("can be swiped again after its action fails", async () => {
	renderSlider(() => Promise.reject(new Error("refused")));

	await swipeSlider();

	expect(screen.getByRole("button", { name: "Swipe to pay" })).toBeEnabled();
});

test("completes through the screen reader's activate action", async () => {
	const onComplete = renderSlider();

	await act(async () =>
		fireEvent(screen.getByRole("button"), "accessibilityAction", {
			nativeEvent: { actionName: "activate" },
		}),
	);

	expect(onComplete).toHaveBeenCalledTimes(1);
});

test("is disabled with its reason while offline", async () => {
	onlineManager.setOnline(false);

	renderSlider();

	expect(
		await screen.findByRole("button", { name: "You're offline" }),
	).toBeDisabled();
});
