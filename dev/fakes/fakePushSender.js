/** Records each message for the fake PushService to replay. */
export const createFakePushSender = () => {
	const messages = [];
	let isReachable = true;
	return {
		sendPushMessage: async (message) => {
			if (!isReachable)
				throw new Error("Fake push sender has isReachable=false");
			messages.push(message);
			return { isTokenInvalid: false };
		},
		listMessages: () => messages,
		setReachable: (nextIsReachable) => {
			isReachable = nextIsReachable;
		},
	};
};
