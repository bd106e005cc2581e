import { httpsCallable } from "firebase/functions";

/** A PushService that replays what the fake push sender recorded for `token`. */
export const createFakePushService = ({ functions, token }) => {
	const handlers = new Set();
	let launchMessage = null;
	let hasPermission = true;

	return {
		register: async () =>
			hasPermission ? { platform: "android", token } : null,
		unregister: async () => {},
		onTokenChange: () => () => {},
		onMessage: (handler) => {
			handlers.add(handler);
			if (launchMessage) handler(launchMessage);
			launchMessage = null;
			return () => handlers.delete(handler);
		},

		setPermission: (isGranted) => {
			hasPermission = isGranted;
		},
		/** Resolves to the recorded `{ title, body, payload, isSilent }` messages. */
		listMessages: async () =>
			(await httpsCallable(functions, "devListPushMessages")({ token })).data,
		/** With no handler yet, the tap is what launches the app. */
		tapMessage: ({ payload }) => {
			if (handlers.size === 0) launchMessage = payload;
			for (const handler of handlers) handler(payload);
		},
	};
};
