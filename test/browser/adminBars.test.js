import { getDistanceMeters } from "../../functions/domain/distance.js";
import { setUpBackOffice } from "../support/backOffice.js";
import { getFridayTime } from "../support/time.js";

const office = setUpBackOffice();

const openBar = async () => {
	const bar = await office.seedBar();
	await office.openAsOperator(`/bars/${bar.id}`);
	return bar;
};

const getBar = ({ id }) => office.getRecord(`bars/${id}`);

test("onboards and publishes a bar, which a guest then books", async () => {
	const owner = await office.seedUser();
	await office.adminAuth.createUser({ uid: owner.id });
	const guest = await office.seedGuest();
	await office.openAsOperator("/bars/new");

	await office.page.getByLabel("Food type").selectOption("Korean");
	await office.fillFields({
		Name: "느린밤",
		"Price per person (₩)": "25000",
		Address: "서울 중구 을지로 12",
		Latitude: "37.5657",
		Longitude: "126.9912",
		"Bookable seats": "6",
	});
	await office.pressButton("Save draft");
	await office.followLink("Owners");
	await office.pressButton("Assign an owner");
	await office.fillFields({ "Member code": owner.memberCode.toLowerCase() });
	await office.pressButton("Assign");
	await office.pressButton("Publish");
	await office.pressDialogButton("Publish");
	const [{ id: barId }] = await office.waitForCatalogBars(1);
	const reservationId = "reservation-1";
	await office.callAs(guest, "requestReservation", {
		reservationId,
		barId,
		startAtMs: getFridayTime("20:00").getTime(),
		partySize: 1,
	});
	await office.callAs(
		await office.getRecord(`users/${owner.id}`),
		"confirmReservation",
		{ reservationId },
	);

	expect(await office.listRecords("reservations")).toMatchObject([
		{ barName: "느린밤", status: "confirmed" },
	]);
});

describe("details", () => {
	test("saves the mood and the solo facts", async () => {
		const bar = await openBar();

		await office.chooseOption("Social");
		await office.fillFields({ "Counter seats": "5", "Cover charge (₩)": "" });
		await office.page.getByLabel("Single portions").uncheck();
		await office.saveForm();

		expect(await getBar(bar)).toMatchObject({
			mood: "social",
			counterSeatCount: 5,
			coverChargeKrw: null,
			hasSinglePortions: false,
		});
	});

	test("saves one day's hours for all open days", async () => {
		const bar = await openBar();

		await office.page.getByRole("checkbox", { name: "Sunday" }).uncheck();
		await office.fillFields({ "Monday closes": "04:30" });
		await office.pressButton("Copy Monday's hours to all open days");
		await office.saveForm();

		expect((await getBar(bar)).openingHours).toEqual(
			[1, 2, 3, 4, 5, 6].map((weekday) => ({
				weekday,
				opens: "18:00",
				closes: "04:30",
			})),
		);
	});

	test("keeps what others changed while the form was open", async () => {
		const bar = await openBar();
		await office.fillFields({ "Date to close": "2027-02-01" });
		await office.pressButton("Add date");
		await office.updateRecord(`bars/${bar.id}`, {
			closedDates: ["2027-01-20"],
			seats: 3,
		});

		await office.saveForm();

		expect(await getBar(bar)).toMatchObject({
			closedDates: ["2027-01-20", "2027-02-01"],
			seats: 3,
		});
	});

	test("saves a closed date that was typed but not added", async () => {
		const bar = await openBar();
		await office.fillFields({
			Name: "별빛한잔",
			"Date to close": "2027-02-01",
		});

		await office.saveForm();

		expect((await getBar(bar)).closedDates).toEqual(["2027-02-01"]);
	});

	test("saves a coordinate that is typed key by key", async () => {
		const bar = await openBar();

		await office.page.getByLabel("Latitude").clear();
		await office.page.keyboard.type("37.5005");
		await office.saveForm();

		expect((await getBar(bar)).lat).toBe(37.5005);
	});

	test("moves the bar 50 m on a click at the edge of the check-in circle", async () => {
		const bar = await openBar();
		await office.page.locator(".map[aria-busy=false]").hover();
		const { x, y, height } = await office.page
			.locator(".check-in-circle")
			.boundingBox();

		await office.page.mouse.click(x, y + height / 2);
		await office.saveForm();

		expect(getDistanceMeters(bar, await getBar(bar))).toBeCloseTo(50, -1);
	});

	test("keeps the map's view after a save", async () => {
		await openBar();
		const canvas = await office.page.locator(".map canvas").elementHandle();
		await office.fillFields({ Name: "별빛한잔" });

		await office.saveForm();

		expect(await canvas.isVisible()).toBe(true);
	});

	test("saves a return to the value before the last save", async () => {
		const bar = await openBar();
		await office.fillFields({ Name: "별빛한잔" });
		await office.saveForm();
		await office.fillFields({ Name: bar.name });

		await office.pressButton("Save");

		await office.page.getByRole("heading", { name: bar.name }).waitFor();
		expect((await getBar(bar)).name).toBe(bar.name);
	});

	test("saves a return to the old value after a failed refetch", async () => {
		const bar = await openBar();
		await office.fillFields({ Name: "별빛한잔" });
		await office.page.route(/Firestore\/Listen/, (route) => route.abort());
		await office.saveForm();
		await office.fillFields({ Name: bar.name });

		await Promise.all([
			office.page.waitForResponse(/saveBar$/),
			office.pressButton("Save"),
		]);

		expect((await getBar(bar)).name).toBe(bar.name);
	});

	test("lists a reservation that new hours no longer cover", async () => {
		const bar = await office.seedBar();
		await office.seedReservation(await office.seedGuest(), bar, {
			startAt: getFridayTime("18:30"),
		});
		await office.openAsOperator(`/bars/${bar.id}`);

		await office.fillFields({ "Friday opens": "20:00" });

		const conflicts = office.page.getByRole("list", {
			name: "Affected reservations",
		});
		expect(await conflicts.innerText()).toMatch(/18:30.*Outside opening hours/);
	});

	test("keeps unsaved edits when the operator declines to leave", async () => {
		await openBar();
		await office.fillFields({ Name: "별빛한잔" });

		await office.followLink("Menu");
		await office.pressDialogButton("Stay");

		expect(await office.page.getByLabel("Name").inputValue()).toBe("별빛한잔");
	});

	test("asks before Back drops unsaved edits", async () => {
		const bar = await office.seedBar();
		await office.openAsOperator("/bars");
		await office.followLink(bar.name);
		await office.fillFields({ Name: "별빛한잔" });

		await office.page.evaluate(() => history.back());
		await office.pressDialogButton("Stay");

		expect(await office.page.getByLabel("Name").inputValue()).toBe("별빛한잔");
	});

	test("shows what others changed in a form without edits", async () => {
		const bar = await openBar();
		await office.page.getByLabel("Name").waitFor();
		await office.updateRecord(`bars/${bar.id}`, {
			closedDates: ["2027-01-20"],
		});

		await office.page.evaluate(() =>
			dispatchEvent(new Event("visibilitychange")),
		);

		await office.waitForText("Jan 20, 2027");
	});

	test("saves the same edits after a save failed offline", async () => {
		const bar = await openBar();
		await office.fillFields({ Name: "별빛한잔" });
		await office.page.context().setOffline(true);
		await office.pressButton("Save");
		await office.waitForText("We couldn't reach the server");

		await office.page.context().setOffline(false);
		await office.saveForm();

		expect((await getBar(bar)).name).toBe("별빛한잔");
	});
});

test("revokes an owner", async () => {
	const bar = await office.seedBar();
	const owner = await office.seedOwner(bar);
	await office.adminAuth.createUser({ uid: owner.id });
	await office.openAsOperator(`/bars/${bar.id}/owners`);

	await office.pressButton("Revoke");
	await office.pressDialogButton("Revoke");
	await office.waitForText("No owner yet");

	expect((await office.getRecord(`users/${owner.id}`)).role).toBe("guest");
});
