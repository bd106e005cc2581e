import "../../../config/i18n";
import { act, render, screen, within } from "@testing-library/react-native";
import { DeviceEventEmitter, Modal, ScrollView } from "react-native";
import Toast from "react-native-toast-message";
import { showSuccessToast } from "../../../utils/toast";
import Sheet from "../Sheet";
import { ToastProvider } from "../ToastProvider";

// An icon loads its font after the first render, outside act().
jest.mock("../Icon", () => () => null);

const TestApp = ({ isSheetOpen = false }) => (
	<ToastProvider>
		{isSheetOpen && <Sheet title="Refund" onClose={jest.fn()} />}
	</ToastProvider>
);

beforeEach(() => jest.useFakeTimers());

test("keeps a toast on the screen after the sheet closes", () => {
	render(<TestApp isSheetOpen />);
	act(() => showSuccessToast("Refunded"));

	screen.rerender(<TestApp />);

	expect(screen.getByText("Refunded")).toBeOnTheScreen();
});

test("does not repeat a hidden toast after the sheet closes", () => {
	render(<TestApp isSheetOpen />);
	act(() => showSuccessToast("Refunded"));
	act(() => Toast.hide());

	screen.rerender(<TestApp />);

	expect(screen.queryByText("Refunded")).toBeNull();
});

test("shows a toast above a sheet that opened during an earlier toast", () => {
	render(<TestApp />);
	act(() => showSuccessToast("Confirmed"));
	screen.rerender(<TestApp isSheetOpen />);
	act(() => jest.advanceTimersByTime(5000));

	act(() => showSuccessToast("Refunded"));

	const modal = within(screen.UNSAFE_getByType(Modal));
	expect(modal.getByText("Refunded")).toBeOnTheScreen();
});

test("scrolls to its field when the keyboard opens", () => {
	render(<TestApp isSheetOpen />);

	act(() =>
		DeviceEventEmitter.emit("keyboardDidShow", {
			endCoordinates: { height: 300 },
		}),
	);

	expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalled();
});
