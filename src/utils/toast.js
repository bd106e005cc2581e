import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import { getErrorMessage } from "./errors";

const showToast = (type, message) => {
	Toast.show({ type, text1: message });
	AccessibilityInfo.announceForAccessibility(message);
};

export const showSuccessToast = (message) => showToast("success", message);

export const showErrorToast = (error) =>
	showToast("error", getErrorMessage(error));
