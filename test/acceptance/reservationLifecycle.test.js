import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { createPositionNear } from "../../dev/fakes/fakeDevice";
import { addMinutes, DAY_MINUTES } from "../../functions/domain/seoulTime";
import { LocationStatus } from "../../src/utils/locationStatus";
import { setUpApp } from "../support/app";
import { sendReservationRequest } from "../support/guestRequest";
import { findButton, pressButton, pressControl } from "../support/interactions";
import { waitForPushMessage, waitForPushToken } from "../support/pushMessages";
import { requestSeat } from "../support/recordSeeds";
import { getFridayTime, getSaturdayTime } from "../support/time";

const app = setUpApp();

let guest;
let bar;

beforeEach(async () => {
	[guest, bar] = await Promise.all([app.seedGuest(), app.seedBar()]);
});

/** Opens a confirmed reservation for 20:00, with the server's clock at `time`. */
const openReservationAt = async (time) => {
	const { id } = await app.seedReservation(guest, bar, { status: "confirmed" });
	await app.setServerNow(getFridayTime(time));
	await app.launchAs(guest, "ReservationDetail", { reservationId: id });
	return id;
};

const runSweepsAt = async (instant) => {
	await app.setNow(instant);
	await app.runSweeps();
};

const getStatus = async (reservationId) =>
	(await app.getRecord(`reservations/${reservationId}`)).status;

const setDistanceFromBar = (distanceMeters, fields) =>
	app.services.location.setPosition({
		...createPositionNear(bar, distanceMeters),
		...fields,
	});

test("acceptance check 4: an unanswered request expires after 30 minutes, with a push", async () => {
	await app.launchAs(guest, "BarDetail", { barId: bar.id });
	await waitForPushToken(app);
	await pressControl("radio", "20:00");
	await sendReservationRequest(app);
	const [{ id, requestedAt }] = await app.listRecords("reservations");

	await runSweepsAt(addMinutes(requestedAt, 30));

	await screen.findByText("Expired");
	expect(await getStatus(id)).toBe("expired");
	expect(await waitForPushMessage(app, "Your request expired")).toMatchObject({
		payload: { params: { reservationId: id } },
	});
});

describe("cancellation", () => {
	test("acceptance check 5: Cancel cancels a reservation 40 minutes ahead", async () => {
		const reservationId = await openReservationAt("19:20");

		await pressButton("Cancel");
		await pressButton("Cancel reservation");

		await screen.findByText("You cancelled this reservation");
		expect(await getStatus(reservationId)).toBe("cancelled");
	});

	test("acceptance check 6: only Request cancellation is shown 20 minutes ahead", async () => {
		await openReservationAt("19:40");

		await findButton("Request cancellation");
		expect(
			screen.queryByRole("button", { name: "Cancel" }),
		).not.toBeOnTheScreen();
	});

	test("acceptance check 6: a rejected cancellation request ends as a no-show", async () => {
		const reservationId = await openReservationAt("19:40");
		await pressButton("Request cancellation");
		await pressButton("Send request");
		await screen.findByText("Cancellation requested");
		await app.callAs(await app.seedOwner(bar), "rejectCancellation", {
			reservationId,
		});
		await screen.findByText("The bar rejected your cancellation");

		await runSweepsAt(getFridayTime("20:30"));

		await screen.findByText("No-show");
		expect(await getStatus(reservationId)).toBe("noShow");
		expect(await app.getRecord(`users/${guest.id}`)).toMatchObject({
			noShowCount: 1,
		});
	});

	test("an open Cancel sheet warns of a no-show once the deadline passes", async () => {
		await openReservationAt("19:20");
		await pressButton("Cancel");

		await app.setNow(getFridayTime("19:30"));

		expect(
			await screen.findByText("This can end as a no-show"),
		).toBeOnTheScreen();
	});
});

describe("a third no-show", () => {
	beforeEach(async () => {
		await app.updateRecord(`users/${guest.id}`, { noShowCount: 2 });
		await openReservationAt("20:20");
		await runSweepsAt(getFridayTime("20:30"));
	});

	test("acceptance check 7: suspends the guest for 7 days", async () => {
		await screen.findByText("You can request again from Fri, Jan 22, 20:30.");

		const [{ endedAt }] = await app.listRecords("reservations");
		expect(await app.getRecord(`users/${guest.id}`)).toMatchObject({
			suspendedUntil: addMinutes(endedAt, 7 * DAY_MINUTES),
		});
	});

	test("acceptance check 7: disables a new request in the app", async () => {
		await pressButton("Book again");
		await pressControl("radio", "23:00");

		expect(
			await findButton("Suspended until Fri, Jan 22, 20:30"),
		).toBeDisabled();
	});

	test("acceptance check 7: makes the server refuse a new request", async () => {
		await expect(
			requestSeat(app, guest, bar, getSaturdayTime("20:00")),
		).rejects.toThrow("ACCOUNT_SUSPENDED");
	});
});

describe("check-in", () => {
	test("acceptance check 8: is too far at 120 m, and succeeds at 30 m", async () => {
		setDistanceFromBar(120);
		const reservationId = await openReservationAt("19:50");
		await screen.findByText("You're too far: 120m away");

		setDistanceFromBar(30);
		await pressButton("Retry check-in");

		await screen.findByText("Show your ID to staff");
		expect(await getStatus(reservationId)).toBe("checkedIn");
	});

	test("judges the position at the moment of the press", async () => {
		setDistanceFromBar(30);
		await openReservationAt("19:50");
		await screen.findByText(bar.address);

		setDistanceFromBar(300);
		await pressButton("Check-in");

		expect(
			await screen.findByText("You're too far: 300m away"),
		).toBeOnTheScreen();
	});

	test("is too early 20 minutes ahead", async () => {
		await openReservationAt("19:40");

		expect(await findButton("Check-in from 19:45")).toBeDisabled();
	});

	test("reads no precise position while it is too early", async () => {
		const getPosition = jest.spyOn(app.services.location, "getPosition");

		await openReservationAt("19:40");

		await screen.findByText("It's too early to check in");
		expect(getPosition).not.toHaveBeenCalledWith(
			expect.objectContaining({ isPrecise: true }),
		);
	});

	test.each([{ accuracyMeters: 80 }, { isMocked: true }])(
		"reports a weak signal, not the distance, for a position with %j",
		async (fields) => {
			setDistanceFromBar(120, fields);

			await openReservationAt("19:50");

			expect(
				await screen.findByText("Weak signal, try again"),
			).toBeOnTheScreen();
		},
	);

	test.each([
		[LocationStatus.SERVICES_OFF, "Location is off"],
		[LocationStatus.TIMED_OUT, "Weak signal, try again"],
	])(
		"explains the location status %s, and points to staff",
		async (status, expectedTitle) => {
			app.services.location.setStatus(status);

			await openReservationAt("19:50");

			await screen.findByText(expectedTitle);
			expect(
				screen.getByText("Already inside? Staff can check you in."),
			).toBeOnTheScreen();
		},
	);

	test.each([
		[LocationStatus.PERMISSION_DENIED, "Location permission is needed"],
		[LocationStatus.APPROXIMATE, "Precise location is needed"],
	])(
		"links to Settings for the location status %s",
		async (status, expectedTitle) => {
			app.services.location.setStatus(status);
			await openReservationAt("19:50");
			await screen.findByText(expectedTitle);

			await pressButton("Open Settings");

			expect(Linking.openSettings).toHaveBeenCalledTimes(1);
		},
	);

	test("reads the position again on a return from the background", async () => {
		await openReservationAt("19:50");
		await screen.findByText("Location permission is needed");
		app.services.location.setStatus(LocationStatus.SERVICES_OFF);

		await app.setNow(getFridayTime("19:51"));

		// A longer timeout would let the periodic refresh pass the test.
		expect(
			await screen.findByText("Location is off", {}, { timeout: 10_000 }),
		).toBeOnTheScreen();
	});
});

describe("with the device's clock 20 minutes wrong", () => {
	const SystemDate = Date;

	// Patching Date.now itself would also move the Admin SDK's request deadlines.
	const setDeviceTime = (time) => {
		const offsetMs = getFridayTime(time) - SystemDate.now();
		const getDeviceMs = () => SystemDate.now() + offsetMs;
		globalThis.Date = new Proxy(SystemDate, {
			get: (target, name) => (name === "now" ? getDeviceMs : target[name]),
			construct: (_target, args) =>
				args.length > 0
					? new SystemDate(...args)
					: new SystemDate(getDeviceMs()),
		});
	};

	afterEach(() => {
		globalThis.Date = SystemDate;
	});

	test.each([
		{ serverTime: "19:20", deviceTime: "19:40", expectedAction: "Cancel" },
		{
			serverTime: "19:40",
			deviceTime: "19:20",
			expectedAction: "Request cancellation",
		},
		{ serverTime: "19:50", deviceTime: "19:30", expectedAction: "Check-in" },
		{ serverTime: "20:15", deviceTime: "20:35", expectedAction: "Check-in" },
	])(
		"offers $expectedAction at $serverTime, when the device shows $deviceTime",
		async ({ serverTime, deviceTime, expectedAction }) => {
			setDeviceTime(deviceTime);
			setDistanceFromBar(30);

			await openReservationAt(serverTime);

			expect(await findButton(expectedAction)).toBeEnabled();
		},
	);
});
