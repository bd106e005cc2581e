import { screen } from "@testing-library/react-native";
import { setUpApp } from "../support/app";
import { pressButton, pressControl, typeText } from "../support/interactions";

const app = setUpApp();

const signUp = async ({ providerName = "Kakao", birthDate }) => {
	app.launchApp();
	await pressButton(`Continue with ${providerName}`);
	await typeText("Name", "김하늘");
	await typeText("Birth date", birthDate);
	await pressControl("checkbox", "Agree to all");
	await pressButton("Get started");
};

test("acceptance check 1: blocks a new Kakao user born on 2010-01-01", async () => {
	await signUp({ birthDate: "2010-01-01" });

	expect(
		await screen.findByText("Hanjari is only for people aged 19 or older"),
	).toBeOnTheScreen();
	expect(await app.listRecords("users")).toEqual([]);
});

test.each([
	["Kakao", "kakao"],
	["Google", "google"],
	["Apple", "apple"],
])(
	"registers an adult who signs in with %s",
	async (providerName, provider) => {
		await signUp({ providerName, birthDate: "1995.3.7" });

		await screen.findByLabelText("My Page");
		expect(await app.listRecords("users")).toMatchObject([
			{ provider, birthDate: "1995-03-07" },
		]);
	},
);

test("explains an impossible birth date beside its field", async () => {
	await signUp({ birthDate: "19950230" });

	expect(
		await screen.findByText("Enter a real past date, such as 19950307."),
	).toBeOnTheScreen();
});

test("stays on Sign-in with a message when the provider refuses", async () => {
	app.chooseAccount.mockRejectedValue(new Error("access_denied"));
	app.launchApp();

	await pressButton("Continue with Google");

	expect(await screen.findByText("We couldn't sign you in")).toBeOnTheScreen();
});

test("shows a spinner on the chosen provider while it answers", async () => {
	app.chooseAccount.mockReturnValue(new Promise(() => {}));
	app.launchApp();

	await pressButton("Continue with Apple");

	expect(
		await screen.findByRole("button", {
			name: "Continue with Apple",
			busy: true,
		}),
	).toBeOnTheScreen();
});

test("offers a retry that succeeds after a sign-in stalls", async () => {
	app.chooseAccount.mockReturnValueOnce(new Promise(() => {}));
	app.launchApp();
	await pressButton("Continue with Kakao");

	await pressButton(/Retry/);

	expect(await screen.findByText("First, your age")).toBeOnTheScreen();
});
