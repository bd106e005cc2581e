import { act } from "@testing-library/react-native";
import { runTransaction } from "firebase/firestore";
import {
	advanceTime,
	renderQueryHook,
	setUpMockListeners,
} from "../../../test/support/queryHooks";
import { useMenuItems } from "../bars";
import { useMenuItemAvailabilityToggle } from "../barSettings";
import { useCancelReservation, useReservation } from "../reservations";
import { useServiceCall, useSessionServiceCalls } from "../serviceCalls";
import { useWishlistToggle } from "../wishlist";

// Every write commits at once, before its listener reports it.
jest.mock("firebase/firestore", () => ({
	collection: jest.fn(),
	doc: () => ({ type: "document" }),
	onSnapshot: jest.fn(),
	orderBy: jest.fn(),
	query: () => ({ type: "query" }),
	runTransaction: jest.fn(async () => {}),
	where: jest.fn(),
}));
jest.mock("firebase/functions", () => ({
	httpsCallable: () => async () => ({ data: { status: "cancelled" } }),
}));
jest.mock("../../context/AccountContext", () => ({ useUserId: () => "guest" }));

const { emitSnapshot, emitDocument } = setUpMockListeners();

beforeEach(() => runTransaction.mockClear());

const commitWrite = async (startWrite) => {
	act(startWrite);
	await advanceTime(1);
};

describe("a wishlist heart", () => {
	const renderSavedHeart = async () => {
		const rendered = renderQueryHook(() => useWishlistToggle("moon"));
		await commitWrite(rendered.result.current.toggleSaved);
		return rendered;
	};

	test("stays saved before the first snapshot", async () => {
		const { result } = await renderSavedHeart();

		expect(result.current.isSaved).toBe(true);
	});

	test("stays saved through a snapshot older than its write", async () => {
		const { result } = await renderSavedHeart();

		await emitSnapshot([]);

		expect(result.current.isSaved).toBe(true);
	});

	test("stays unsaved while the listener reports a double tap's first write", async () => {
		const { result } = await renderSavedHeart();
		await commitWrite(result.current.toggleSaved);

		await emitSnapshot(["guest_moon"]);

		expect(result.current.isSaved).toBe(false);
	});

	test("follows the listener again once it has reported the write", async () => {
		const { result } = await renderSavedHeart();
		await emitSnapshot(["guest_moon"]);

		await emitSnapshot([]);

		expect(result.current.isSaved).toBe(false);
	});

	test("follows a listener that never reports the write", async () => {
		const { result } = await renderSavedHeart();
		await emitSnapshot([]);

		await advanceTime(16_000);

		expect(result.current.isSaved).toBe(false);
	});

	test("sends a double tap's second write when its screen closes", async () => {
		const { result, unmount } = await renderSavedHeart();
		await commitWrite(result.current.toggleSaved);

		unmount();
		await advanceTime(1);

		expect(runTransaction).toHaveBeenCalledTimes(2);
	});
});

describe("a service call", () => {
	const renderSentCall = async () => {
		const { result } = renderQueryHook(() => {
			const { data: serviceCalls = [] } = useSessionServiceCalls("table");
			return useServiceCall({
				session: { id: "table" },
				serviceCalls,
				kind: "water",
			});
		});
		await emitSnapshot([]);
		await commitWrite(result.current.sendCall);
		return result;
	};

	test("is sending until the listener reports it", async () => {
		const result = await renderSentCall();

		expect(result.current.isSending).toBe(true);
	});

	test("is open once the listener reports it", async () => {
		const result = await renderSentCall();

		await emitSnapshot(["table_water_1"], {
			fields: { kind: "water", status: "open" },
		});

		expect(result.current).toMatchObject({ isOpen: true, isSending: false });
	});
});

describe("a menu item's switch", () => {
	const emitMenuItem = (available) =>
		emitSnapshot(["soju"], { fields: { barId: "moon", available } });

	const renderSoldOutSwitch = async () => {
		const { result } = renderQueryHook(() => {
			const { data: [menuItem] = [{}] } = useMenuItems("moon");
			return useMenuItemAvailabilityToggle(menuItem);
		});
		await emitMenuItem(true);
		await commitWrite(() => result.current.setValue(false));
		return result;
	};

	test("stays off until the listener reports it", async () => {
		const result = await renderSoldOutSwitch();

		expect(result.current).toMatchObject({ value: false, isSaving: true });
	});

	test("is saved once the listener reports it", async () => {
		const result = await renderSoldOutSwitch();

		await emitMenuItem(false);

		expect(result.current).toMatchObject({ value: false, isSaving: false });
	});
});

describe("a cancellation", () => {
	const renderSentCancellation = async () => {
		renderQueryHook(() => useReservation("visit"));
		await emitDocument({ status: "confirmed" });
		const { result } = renderQueryHook(useCancelReservation);
		await commitWrite(() => result.current.mutate({ reservationId: "visit" }));
		return result;
	};

	test("is pending until the listener reports it", async () => {
		const result = await renderSentCancellation();

		expect(result.current.isPending).toBe(true);
	});

	test("succeeds once the listener reports it", async () => {
		const result = await renderSentCancellation();

		await emitDocument({ status: "cancelled" });

		expect(result.current.isSuccess).toBe(true);
	});
});
