import { Role } from "@hanjari/functions/domain/enums";
import { useEffect } from "react";
import { useAccount } from "../context/AccountContext";
import { useServices } from "../context/ServicesContext";
import { usePushTokenSync } from "../queries/pushTokens";
import { createNotificationAction } from "../utils/notifications";
import { navigationRef } from "./navigationRef";

const openPushMessage = (message) => {
	if (navigationRef.isReady()) {
		navigationRef.dispatch(
			createNotificationAction(navigationRef.getRootState(), message),
		);
		return;
	}
	// The push that launched the app can arrive before the navigator has mounted.
	const unsubscribe = navigationRef.addListener("ready", () => {
		unsubscribe();
		openPushMessage(message);
	});
};

/** Subscribes the signed-in account to pushes, and opens the screen of a tapped one. */
export const usePushNavigation = () => {
	const { pushService } = useServices();
	const { user } = useAccount();

	// A guest is asked later, with their first request or seat alert.
	usePushTokenSync({ shouldPrompt: user.role === Role.OWNER });
	useEffect(() => pushService.onMessage(openPushMessage), [pushService]);
};
