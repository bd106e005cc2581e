import { httpsCallable } from "firebase/functions";
import {
	advanceTime,
	renderQueryHook,
	setUpQueryHooks,
} from "../../../test/support/queryHooks";
import { queryClient } from "../../config/queryClient";
import { useIsClockLoading } from "../clock";

jest.mock("firebase/firestore", () => ({}));
jest.mock("firebase/functions", () => ({ httpsCallable: jest.fn() }));

const getIsLoadingAfter = async (durationMs) => {
	const { result } = renderQueryHook(useIsClockLoading);
	await advanceTime(durationMs);
	return result.current;
};

setUpQueryHooks();
beforeEach(() => {
	httpsCallable.mockReturnValue(() => new Promise(() => {}));
});

test("is loading while the server has not answered", async () => {
	expect(await getIsLoadingAfter(14_000)).toBe(true);
});

test("stops loading at the timeout", async () => {
	expect(await getIsLoadingAfter(15_001)).toBe(false);
});

test("stops loading when the server answers", async () => {
	httpsCallable.mockReturnValue(async () => ({ data: { nowMs: 0 } }));

	expect(await getIsLoadingAfter(1)).toBe(false);
});

test("is not loading with a stored offset", async () => {
	queryClient.setQueryData(["clockOffset"], 0, { updatedAt: 1 });

	expect(await getIsLoadingAfter(1)).toBe(false);
});

test("does not load again when a failed query is refetched", async () => {
	const { result } = renderQueryHook(useIsClockLoading);
	await advanceTime(60_000);

	queryClient.refetchQueries();
	await advanceTime(1);

	expect(result.current).toBe(false);
});
