import { EventEmitter, once } from "node:events";

/**
 * Runs `startCall` until it reaches the gateway's `operation`, and holds it there,
 * before or after the gateway acts. A call that is never resumed has crashed.
 */
export const suspendAtGateway = async (
	gateway,
	{ operation, isApplied },
	startCall,
) => {
	const events = new EventEmitter();
	const runOperation = gateway[operation];
	gateway[operation] = async (request) => {
		gateway[operation] = runOperation;
		const appliedResult = isApplied && (await runOperation(request));
		events.emit("suspend");
		await once(events, "resume");
		return isApplied ? appliedResult : runOperation(request);
	};

	const callPromise = startCall();
	await Promise.race([once(events, "suspend"), callPromise]).finally(() => {
		gateway[operation] = runOperation;
	});
	return {
		resumeCall: () => {
			events.emit("resume");
			return callPromise;
		},
	};
};
