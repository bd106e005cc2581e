import { setImmediate as flushPromises } from "node:timers/promises";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { AppState } from "react-native";
import { createNativeError } from "../../../test/support/nativeErrors";
import { createNetwork } from "../network";

jest.mock("expo-network", () => ({
	addNetworkStateListener: jest.fn(),
	getNetworkStateAsync: jest.fn(),
}));

const ONLINE = { isConnected: true, isInternetReachable: true };
const OFFLINE = { isConnected: false, isInternetReachable: false };

const listener = jest.fn();
const removeSubscription = jest.fn();

const subscribeListener = () => createNetwork().subscribe(listener);
const emitNetworkState = (state) =>
	addNetworkStateListener.mock.lastCall[0](state);
const emitAppState = (state) =>
	AppState.addEventListener.mock.lastCall[1](state);

const listReportedValues = async () => {
	await flushPromises();
	return listener.mock.calls.flat();
};

beforeEach(() => {
	jest.clearAllMocks();
	getNetworkStateAsync.mockResolvedValue(ONLINE);
	addNetworkStateListener.mockReturnValue({ remove: removeSubscription });
	jest
		.spyOn(AppState, "addEventListener")
		.mockReturnValue({ remove: removeSubscription });
});

test.each([
	["a working connection", true, ONLINE],
	["no connection", false, OFFLINE],
	[
		"a connection without internet access",
		false,
		{ ...ONLINE, isInternetReachable: false },
	],
	["an unknown state", true, {}],
])("reports %s as isOnline=%s", async (_, isOnline, state) => {
	getNetworkStateAsync.mockResolvedValue(state);

	subscribeListener();

	expect(await listReportedValues()).toEqual([isOnline]);
});

test("reports a change", async () => {
	subscribeListener();
	await flushPromises();

	emitNetworkState(OFFLINE);

	expect(await listReportedValues()).toEqual([true, false]);
});

test("drops a read that resolves after a newer event", async () => {
	subscribeListener();

	emitNetworkState(OFFLINE);

	expect(await listReportedValues()).toEqual([false]);
});

test("reports nothing for a failed read", async () => {
	getNetworkStateAsync.mockRejectedValue(
		createNativeError("ERR_NETWORK_ACCESS"),
	);

	subscribeListener();

	expect(await listReportedValues()).toEqual([]);
});

test("reads again on a return to the foreground", async () => {
	getNetworkStateAsync.mockResolvedValueOnce(OFFLINE);
	subscribeListener();
	await flushPromises();

	emitAppState("active");

	expect(await listReportedValues()).toEqual([false, true]);
});

test("removes both subscriptions and drops a pending read when unsubscribed", async () => {
	const unsubscribe = subscribeListener();

	unsubscribe();

	expect(await listReportedValues()).toEqual([]);
	expect(removeSubscription).toHaveBeenCalledTimes(2);
});
