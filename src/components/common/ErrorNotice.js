import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { getErrorMessage } from "../../utils/errors";
import Notice from "./Notice";

/** The message of a failed submission, or nothing while `error` is null. */
const ErrorNotice = ({ error }) => {
	// iOS has no live regions.
	useEffect(() => {
		if (error)
			AccessibilityInfo.announceForAccessibility(getErrorMessage(error));
	}, [error]);

	if (!error) return null;
	return (
		<Notice tone="error" icon="alert-circle" title={getErrorMessage(error)} />
	);
};

export default ErrorNotice;
