import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import { getErrorMessage } from "./errors";

const TOAST_DURATION_MS = 4000;

let activeToast = null;

export const clearActiveToast = () => {
	activeToast = null;
};

/** Shows the active toast, if any, on the mounted ToastHost for the rest of its duration. */
export const showActiveToast = () => {
	if (!activeToast) return;
	const { type, message, expiresAtMs } = activeToast;
	Toast.show({
		type,
		text1: message,
		visibilityTime: Math.max(0, expiresAtMs - Date.now()),
		onHide: clearActiveToast,
	});
};

const showToast = (type, message) => {
	activeToast = { type, message, expiresAtMs: Date.now() + TOAST_DURATION_MS };
	showActiveToast();
	AccessibilityInfo.announceForAccessibility(message);
};

export const showSuccessToast = (message) => showToast("success", message);

export const showErrorToast = (error) =>
	showToast("error", getErrorMessage(error));
