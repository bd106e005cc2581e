import { openBackOfficePage, setUpBackOffice } from "../support/backOffice.js";
import { seedInquiry } from "../support/backOfficeData.js";

const office = setUpBackOffice();

const MAX_TAB_COUNT = 30;

const hasFocus = (locator) =>
	locator.evaluate((element) => element === document.activeElement);

describe("sign-in", () => {
	test.each(["guest", "owner"])("refuses the role %s", async (role) => {
		await office.signInAs(await office.seedUser({ role }), "/members");

		await office.waitForText("This isn't an operator account");
		expect(await office.page.getByRole("navigation").count()).toBe(0);
	});

	test("admits an account that was granted access after its refusal", async () => {
		const user = await office.seedUser();
		await office.signInAs(user, "/faqs");
		await office.waitForText("This isn't an operator account");
		await office.adminAuth.setCustomUserClaims(user.id, { role: "operator" });
		await office.updateRecord(`users/${user.id}`, { role: "operator" });

		await office.pressButton("Check access again");

		await office.waitForText("No questions yet");
	});

	test("signs out", async () => {
		await office.openAsOperator("/");

		await office.pressButton("Sign out");
		await office.pressDialogButton("Sign out");

		await office.waitForText("Operator sign-in");
	});
});

describe("language", () => {
	test("follows a Korean browser", async () => {
		const page = await openBackOfficePage(office.browser, { locale: "ko-KR" });

		await page.goto("/");

		expect(await page.getByRole("heading").innerText()).toBe("운영자 로그인");
	});

	test("keeps the chosen language after a reload", async () => {
		await office.page.goto("/");
		await office.pressButton("한국어");

		await office.page.reload();

		expect(await office.page.getByRole("heading").innerText()).toBe(
			"운영자 로그인",
		);
	});
});

describe("keyboard", () => {
	const activateByKeyboard = async (role, name) => {
		const control = office.page.getByRole(role, { name, exact: true });
		for (let tabCount = 0; !(await hasFocus(control)); tabCount++) {
			if (tabCount === MAX_TAB_COUNT)
				throw new Error(`Tab does not reach name=${name}`);
			await office.page.keyboard.press("Tab");
		}
		await office.page.keyboard.press("Enter");
	};

	test("answers an inquiry by keyboard alone", async () => {
		await seedInquiry(office, await office.seedGuest());
		await office.openAsOperator("/");

		await activateByKeyboard("link", "Inquiries");
		await activateByKeyboard("button", "Answer");
		await office.page.keyboard.type("They are there now.");
		await activateByKeyboard("button", "Send answer");
		await office.waitForText("Answer sent");

		expect(await office.listRecords("inquiries")).toMatchObject([
			{ answer: "They are there now." },
		]);
	});

	test("returns the focus to the button that opened a dialog", async () => {
		await office.openAsOperator("/faqs");
		await activateByKeyboard("button", "Add a question");

		await office.page.keyboard.press("Escape");

		expect(
			await hasFocus(
				office.page.getByRole("button", { name: "Add a question" }),
			),
		).toBe(true);
	});

	test("keeps a dialog's text when Escape is pressed twice", async () => {
		await office.openAsOperator("/faqs");
		await activateByKeyboard("button", "Add a question");
		await office.page.keyboard.type("Draft");

		await office.page.keyboard.press("Escape");
		await office.waitForText("Leave without saving?");
		await office.page.keyboard.press("Escape");

		expect(
			await office.page
				.getByRole("textbox", { name: "Question (Korean)" })
				.inputValue(),
		).toBe("Draft");
	});

	test("focuses the first invalid field of a refused form", async () => {
		await office.openAsOperator("/bars/new");
		await office.fillFields({ Name: "느린밤" });

		await office.page.keyboard.press("Enter");

		await office.page.locator("select[aria-invalid=true]:focus").waitFor();
	});
});

test("loads a page that failed offline once the connection returns", async () => {
	await office.openAsOperator("/bars");
	await office.waitForText("No bars yet");
	await office.page.context().setOffline(true);
	await office.followLink("FAQs");
	await office.waitForText("We couldn't reach the server");

	await office.page.context().setOffline(false);

	await office.waitForText("No questions yet");
});
