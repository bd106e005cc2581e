import { seedDailySales } from "../../../test/support/backOfficeData.js";
import { getFridayTime } from "../../../test/support/time.js";
import { seedSampleMenu } from "../sampleBar.js";

export const captureBarTable = async (office) => {
	await office.seedBar({ photoCount: 1 });
	await office.seedBar({
		name: "바 모퉁이",
		foodType: "western",
		priceBand: 42_000,
		photoCount: 1,
		isAcceptingRequests: false,
	});
	await office.seedBar({
		name: "느린밤",
		foodType: "korean",
		seats: 12,
		photoCount: 1,
	});
	await office.seedBar({
		name: "퇴근길에 혼자 들러 조용히 한잔하기 좋은 을지로 골목 끝 아주 작은 위스키 바",
		foodType: "other",
		status: "draft",
	});
	await office.openAsOperator("/bars");
	await office.captureScreen("bars");

	await office.page.context().setOffline(true);
	await office.waitForText("You're offline");
	await office.captureScreen("bars-offline");
	await office.page.context().setOffline(false);

	await office.captureLoadingAndError("bar", () => office.followLink("느린밤"));
};

export const captureNewBar = async (office) => {
	await office.openAsOperator("/bars?search=nothing");
	await office.captureScreen("bars-no-match");

	await office.followLink("Add a bar");
	await office.waitForText("Opening hours");
	await office.captureScreen("bar-new");

	await office.fillFields({ Name: "새 매장", "Phone (optional)": "1234" });
	await office.pressButton("Save draft");
	await office.captureScreen("bar-new-invalid");

	await office.followLink("Overview");
	await office.captureScreen("bar-discard");
};

export const captureBarDetails = async (office) => {
	const bar = await office.seedBar({
		closedDates: ["2027-02-06", "2027-02-07"],
		description: "조용한 카운터에서 하이볼과 꼬치를 즐겨요.",
	});
	const guest = await office.seedGuest();
	await office.seedReservation(guest, bar, {
		status: "confirmed",
		partySize: 2,
		startAt: getFridayTime("22:00"),
	});
	await office.seedReservation(guest, bar, {
		status: "confirmed",
		startAt: getFridayTime("18:30"),
	});
	await office.openAsOperator(`/bars/${bar.id}`);
	await office.captureScreen("bar-details");

	await office.fillFields({ "Friday opens": "20:00", "Bookable seats": "1" });
	await office.page.getByRole("checkbox", { name: "Sunday" }).uncheck();
	await office.captureScreen("bar-conflicts");

	await office.pressButton("Unpublish");
	await office.captureScreen("bar-unpublish");
};

export const captureBarTabs = async (office) => {
	const bar = await office.seedBar({ photoCount: 4 });
	await seedSampleMenu(office, bar);
	await office.seedOwner(bar, { displayName: "박도윤" });
	await seedDailySales(office, bar, "2027-01-08");
	await seedDailySales(office, bar, "2027-01-09", {
		refundCount: 1,
		refundedKrw: 9000,
	});
	await office.openAsOperator(`/bars/${bar.id}/photos`);
	await office.captureScreen("photos");

	await office.chooseFiles({ "menu.png": "not an image" });
	await office.captureScreen("photos-refused");

	await office.followLink("Menu");
	await office.captureScreen("menu");
	await office.pressButton("Edit 모둠꼬치 4종");
	await office.captureScreen("menu-item");
	await office.pressButton("Cancel");

	await office.followLink("Settlement");
	await office.captureScreen("settlement");

	await office.followLink("Owners");
	await office.captureScreen("owners");
	await office.pressButton("Assign an owner");
	await office.fillFields({ "Member code": "ABCD-2345" });
	await office.pressButton("Assign");
	await office.captureScreen("owners-unknown-code");
};

export const captureBarTabsWithoutData = async (office) => {
	const tabNames = ["Menu", "Owners", "Settlement"];
	const bar = await office.seedBar({ status: "draft" });
	await office.openAsOperator(`/bars/${bar.id}/photos`);
	await office.captureScreen("photos-empty");
	for (const name of tabNames) {
		await office.followLink(name);
		await office.captureScreen(`${name.toLowerCase()}-empty`);
	}
	for (const name of tabNames)
		await office.captureLoadingAndError(name.toLowerCase(), () =>
			office.followLink(name),
		);
};
