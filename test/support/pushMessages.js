import { act, waitFor } from "@testing-library/react-native";

// Each function takes the result of setUpApp.

/** Resolves to the token's record once the app has registered one. */
export const waitForPushToken = (app) =>
	waitFor(async () => {
		const [pushToken] = await app.listRecords("pushTokens");
		expect(pushToken).toBeDefined();
		return pushToken;
	});

/** Resolves to the message once this phone has received one with `title`. */
export const waitForPushMessage = (app, title) =>
	waitFor(async () => {
		const messages = await app.services.pushService.listMessages();
		const message = messages.find((candidate) => candidate.title === title);
		expect(message).toBeDefined();
		return message;
	});

export const tapPushMessage = (app, message) =>
	act(async () => app.services.pushService.tapMessage(message));
