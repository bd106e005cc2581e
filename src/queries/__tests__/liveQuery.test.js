import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, cleanupAsync } from "@testing-library/react-native";
import { range } from "es-toolkit";
import {
	advanceTime,
	renderQueryHook,
	setUpMockListeners,
} from "../../../test/support/queryHooks";
import { queryClient, restoreOfflineCache } from "../../config/queryClient";
import { useLiveQuery, usePagedLiveQuery } from "../liveQuery";

jest.mock("firebase/firestore", () => ({
	onSnapshot: jest.fn(),
	limit: (rowLimit) => ({ rowLimit }),
	query: (source, constraint) => ({ ...source, ...constraint }),
}));

const { listeners, emitSnapshot, emitError } = setUpMockListeners();

const renderQuery = (useQueryHook = useLiveQuery, name = "rows") =>
	renderQueryHook(
		(queryName) => ({
			...useQueryHook({
				queryKey: [queryName],
				getSource: () => ({ type: "query" }),
				isPersisted: true,
			}),
		}),
		name,
	);

const countOpenListeners = () =>
	listeners.filter(({ isOpen }) => isOpen).length;

beforeEach(async () => {
	await AsyncStorage.clear();
	AsyncStorage.setItem.mockClear();
});

describe("listener", () => {
	test("delivers later snapshots", async () => {
		const { result } = renderQuery();
		await emitSnapshot(["a"]);

		await emitSnapshot(["b"]);

		expect(result.current.data).toEqual([{ id: "b" }]);
	});

	test("is shared by two observers", async () => {
		renderQuery();
		await emitSnapshot(["a"]);

		renderQuery();

		expect(listeners).toHaveLength(1);
	});

	test("closes with its last observer", async () => {
		const { unmount } = renderQuery();
		await emitSnapshot(["a"]);

		unmount();

		expect(countOpenListeners()).toBe(0);
	});

	test("closes when its observer leaves before the first snapshot", () => {
		renderQuery().unmount();

		expect(countOpenListeners()).toBe(0);
	});

	test("reopens for an observer that replaces one that was still loading", async () => {
		renderQuery().unmount();
		const { result } = renderQuery();
		await advanceTime(1);

		await emitSnapshot(["a"]);

		expect(result.current.data).toEqual([{ id: "a" }]);
	});

	test("reopens for an observer of cached data", async () => {
		const { unmount } = renderQuery();
		await emitSnapshot(["a"]);
		unmount();

		renderQuery();

		expect(countOpenListeners()).toBe(1);
	});

	test("is replaced, not doubled, by a refetch", async () => {
		const { result } = renderQuery();
		await emitSnapshot(["a"]);

		result.current.refetch();
		await emitSnapshot(["a"]);

		expect(countOpenListeners()).toBe(1);
	});

	test("reports a server that does not answer", async () => {
		const { result } = renderQuery();

		await advanceTime(16_000);

		expect(result.current.error.details.code).toBe("UNREACHABLE");
	});

	test("clears the timeout's error with a late snapshot", async () => {
		const { result } = renderQuery();
		await advanceTime(16_000);

		await emitSnapshot(["a"]);

		expect(result.current).toMatchObject({ data: [{ id: "a" }], error: null });
	});

	test("reopens once after a failure, then reports it", async () => {
		const { result } = renderQuery();
		await emitSnapshot(["a"]);

		await emitError("permission-denied");
		await emitError("permission-denied");

		expect(result.current.error).toEqual({ code: "permission-denied" });
		expect(listeners).toHaveLength(2);
	});
});

describe("paging", () => {
	const renderSecondPageRequest = async () => {
		const rendered = renderQuery(usePagedLiveQuery);
		await emitSnapshot(range(20).map(String));
		act(() => rendered.result.current.fetchNextPage());
		return rendered;
	};

	test("keeps its rows while the next page loads", async () => {
		const { result } = await renderSecondPageRequest();

		expect(result.current.data).toHaveLength(20);
	});

	test("keeps its rows when the next page times out", async () => {
		const { result } = await renderSecondPageRequest();

		await advanceTime(16_000);

		expect(result.current.data).toHaveLength(20);
	});

	test("starts another key from an empty first page", async () => {
		const { result, rerender } = await renderSecondPageRequest();

		rerender("otherRows");

		expect(result.current.data).toBeUndefined();
		expect(listeners.at(-1).source.rowLimit).toBe(20);
	});
});

describe("offline cache", () => {
	const restartProcess = async () => {
		await cleanupAsync();
		queryClient.clear();
		return restoreOfflineCache();
	};

	test("is not overwritten by an empty offline snapshot", async () => {
		renderQuery();
		await emitSnapshot(["a"]);

		await emitSnapshot([], { fromCache: true });
		await restartProcess();

		expect(queryClient.getQueryData(["rows"])).toEqual([{ id: "a" }]);
	});

	test("is not rewritten by an unchanged snapshot", async () => {
		renderQuery();
		await emitSnapshot(["a"]);

		await emitSnapshot(["a"]);

		expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
	});

	test("restores the other rows when one cannot be read", async () => {
		renderQuery(useLiveQuery, "unreadable");
		await emitSnapshot(["a"]);
		renderQuery();
		await emitSnapshot(["b"]);
		AsyncStorage.getItem.mockRejectedValueOnce(new Error("Row too big"));

		await restartProcess();

		expect(queryClient.getQueriesData({})).toEqual([[["rows"], [{ id: "b" }]]]);
	});

	test("logs a full disk and still shows the data", async () => {
		const warnSpy = jest
			.spyOn(console, "warn")
			.mockImplementationOnce(() => {});
		AsyncStorage.setItem.mockRejectedValueOnce(new Error("disk is full"));
		const { result } = renderQuery();

		await emitSnapshot(["a"]);

		expect(result.current.data).toEqual([{ id: "a" }]);
		expect(warnSpy).toHaveBeenCalledTimes(1);
	});
});
