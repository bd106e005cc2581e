import { QueryClientProvider } from "@tanstack/react-query";
import { act, cleanupAsync, renderHook } from "@testing-library/react-native";
import { onSnapshot } from "firebase/firestore";
import { queryClient } from "../../src/config/queryClient";
import { ServicesProvider } from "../../src/context/ServicesContext";

const Providers = ({ children }) => (
	<ServicesProvider services={{}}>
		<QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
	</ServicesProvider>
);

export const renderQueryHook = (useHook, initialProps) =>
	renderHook(useHook, { wrapper: Providers, initialProps });

export const advanceTime = (durationMs) =>
	act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Gives each test fake timers and an empty query cache. */
export const setUpQueryHooks = () => {
	beforeEach(() => {
		jest.useFakeTimers();
	});
	afterEach(async () => {
		await cleanupAsync();
		queryClient.clear();
		jest.useRealTimers();
	});
};

/** Lets a test decide when the newest listener fires. The test file must mock `onSnapshot`. */
export const setUpMockListeners = () => {
	const listeners = [];

	setUpQueryHooks();
	beforeEach(() => {
		listeners.length = 0;
		onSnapshot.mockImplementation((source, _options, onNext, onError) => {
			const listener = { source, onNext, onError, isOpen: true };
			listeners.push(listener);
			return () => {
				listener.isOpen = false;
			};
		});
	});

	return {
		listeners,
		emitSnapshot: (ids, { fields, fromCache = false } = {}) => {
			listeners.at(-1).onNext({
				metadata: { fromCache },
				docs: ids.map((id) => ({ id, data: () => ({ ...fields }) })),
			});
			return advanceTime(1);
		},
		emitDocument: (fields) => {
			listeners.at(-1).onNext({ metadata: {}, data: () => fields });
			return advanceTime(1);
		},
		emitError: (code) => {
			listeners.at(-1).onError({ code });
			return advanceTime(1);
		},
	};
};
