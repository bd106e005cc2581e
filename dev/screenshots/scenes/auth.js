import { pressButton } from "../interactions.js";

export const captureSignIn = async ({ page, callApp, captureScreen }) => {
	await captureScreen("auth/sign-in");

	await callApp("setOnline", false);
	await pressButton(page, "Continue with Google");
	await captureScreen("auth/sign-in-offline");

	await callApp("setOnline", true);
	await callApp("setNextAccount", null);
	await pressButton(page, "Continue with Kakao");
	await page.getByRole("button", { name: "Retry" }).waitFor();
	await captureScreen("auth/sign-in-slow");
};

export const captureAgeGate = async ({ page, callApp, captureScreen }) => {
	await callApp("setNextAccount", {
		providerSubject: "new-user",
		displayName: "김하늘",
	});
	await pressButton(page, "Continue with Kakao");
	await page.getByLabel("Birth date").waitFor();
	await captureScreen("auth/age-gate");

	await pressButton(page, "Read the Terms of Service");
	await captureScreen("auth/terms");
	await pressButton(page, "Close");

	await page.getByRole("checkbox", { name: "Agree to all" }).click();
	await page.getByLabel("Birth date").fill("20100101");
	await captureScreen("auth/age-gate-filled");

	await pressButton(page, "Get started");
	await page.getByText("only for people aged 19").waitFor();
	await captureScreen("auth/age-gate-blocked");
};
