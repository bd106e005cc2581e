export const captureSignIn = async (phone) => {
	await phone.captureScreen("auth/sign-in");

	await phone.callApp("setOnline", false);
	await phone.pressButton("Continue with Google");
	await phone.captureScreen("auth/sign-in-offline");

	await phone.callApp("setOnline", true);
	await phone.callApp("setNextAccount", null);
	await phone.pressButton("Continue with Kakao");
	await phone.page.getByRole("button", { name: "Retry" }).waitFor();
	await phone.captureScreen("auth/sign-in-slow");
};

export const captureAgeGate = async (phone) => {
	await phone.callApp("setNextAccount", {
		providerSubject: "new-user",
		displayName: "김하늘",
	});
	await phone.pressButton("Continue with Kakao");
	await phone.page.getByLabel("Birth date").waitFor();
	await phone.captureScreen("auth/age-gate");

	await phone.pressButton("Read the Terms of Service");
	await phone.captureScreen("auth/terms");
	await phone.pressButton("Close");

	await phone.page.getByRole("checkbox", { name: "Agree to all" }).click();
	await phone.typeText("Birth date", "19951340");
	await phone.captureInvalidForm("auth/age-gate-invalid");

	await phone.typeText("Birth date", "20100101");
	await phone.captureScreen("auth/age-gate-filled");

	await phone.pressButton("Get started");
	await phone.waitForText("only for people aged 19");
	await phone.captureScreen("auth/age-gate-blocked");
};

export const captureAccountLoading = async (phone) => {
	const token = await phone.createSignInToken(await phone.seedGuest());
	await phone.captureLoadingAndError("auth/account", () =>
		phone.callApp("signIn", token),
	);
};
