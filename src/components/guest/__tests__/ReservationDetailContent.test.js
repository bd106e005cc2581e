import "../../../config/i18n";
import { CancelReason } from "@hanjari/functions/domain/enums";
import { NavigationContext } from "@react-navigation/native";
import {
	onlineManager,
	QueryClient,
	QueryClientProvider,
} from "@tanstack/react-query";
import { act, render, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import {
	buildBar,
	buildReservation,
	buildUser,
} from "../../../../dev/seed/builders";
import { getFridayTime } from "../../../../test/support/time";
import { ServicesProvider } from "../../../context/ServicesContext";
import AppText from "../../common/AppText";
import ReservationDetailContent from "../reservations/ReservationDetailContent";

// Every part of the screen has text, so the calls of AppText show which parts rendered.
jest.mock("../../common/AppText", () =>
	jest.fn(jest.requireActual("../../common/AppText").default),
);

const NAVIGATION = { isFocused: () => true, addListener: () => () => {} };

const renderReservation = async (fields) => {
	const onRender = jest.fn();
	render(
		<ServicesProvider services={{}}>
			<QueryClientProvider client={new QueryClient()}>
				<NavigationContext value={NAVIGATION}>
					<Profiler id="reservationDetail" onRender={onRender}>
						<ReservationDetailContent
							reservation={buildReservation(buildUser(), buildBar(), fields)}
						/>
					</Profiler>
				</NavigationContext>
			</QueryClientProvider>
		</ServicesProvider>,
	);
	// Icons render once more when their font has loaded.
	await act(async () => {});
	return onRender;
};

const advanceOneSecond = () => act(() => jest.advanceTimersByTime(1000));

beforeEach(() => {
	jest.useFakeTimers({ now: getFridayTime("17:00") });
	// Offline, no query starts, so the screen needs no Firebase.
	onlineManager.setOnline(false);
});

test("each second of the countdown renders the countdown alone", async () => {
	const onRender = await renderReservation();
	onRender.mockClear();
	AppText.mockClear();

	advanceOneSecond();
	advanceOneSecond();

	expect(onRender).toHaveBeenCalledTimes(2);
	expect(AppText.mock.calls.map(([{ children }]) => children)).toEqual([
		"29m 59s left",
		"29m 58s left",
	]);
});

describe("with a confirmation deadline inside a minute", () => {
	const fields = { confirmDeadlineAt: getFridayTime("17:00:01") };

	test("offers Cancel one second before it", async () => {
		await renderReservation(fields);

		expect(screen.getByRole("button", { name: "Cancel" })).toBeOnTheScreen();
	});

	test("withdraws Cancel on it", async () => {
		await renderReservation(fields);

		advanceOneSecond();

		expect(
			screen.queryByRole("button", { name: "Cancel" }),
		).not.toBeOnTheScreen();
	});
});

test.each([
	[CancelReason.GUEST_CANCELLED, "You cancelled this reservation"],
	[CancelReason.REQUEST_ACCEPTED, "The bar accepted your cancellation"],
	[CancelReason.GUEST_WITHDREW, "It ended when you withdrew"],
	[CancelReason.ID_REFUSED, "The bar couldn't verify your ID"],
	[CancelReason.BAR_CLOSED, "The bar had to close"],
	[CancelReason.NO_SEAT, "The bar had no seat for you"],
	[CancelReason.NEVER_SEATED, "Your table wasn't opened before closing"],
])("explains the cancel reason %s", async (cancelReason, expectedText) => {
	await renderReservation({ status: "cancelled", cancelReason });

	expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("the timeline of a confirmed reservation shows the check-in window as next", async () => {
	await renderReservation({ status: "confirmed" });

	expect(
		screen.getByLabelText("Check-in, next, 19:45 – 20:30"),
	).toBeOnTheScreen();
});
