export const captureSignIn = async (office) => {
	await office.signInAs(await office.seedUser(), "/");
	await office.waitForText("This isn't an operator account");
	await office.captureScreen("access-denied");

	await office.pressButton("Use another account");
	await office.waitForText("Operator sign-in");
	await office.captureScreen("sign-in");

	await office.page.context().setOffline(true);
	await office.pressButton("Continue with Google");
	await office.captureScreen("sign-in-offline");
};

export const captureNotFound = async (office) => {
	await office.openAsOperator("/bars/missing");
	await office.captureScreen("not-found");

	await office.pressButton("Sign out");
	await office.captureScreen("sign-out");
};

const SECTION_LINKS = [
	"Bars",
	"Reservations",
	"Payments",
	"Inquiries",
	"Reviews",
	"FAQs",
	"Overview",
];

export const captureSectionsWithoutData = async (office) => {
	await office.openAsOperator("/members?search=nobody");
	await office.captureScreen("members-empty");
	for (const name of SECTION_LINKS) {
		await office.followLink(name);
		await office.captureScreen(`${name.toLowerCase()}-empty`);
	}
	for (const name of [...SECTION_LINKS, "Members"])
		await office.captureLoadingAndError(name.toLowerCase(), () =>
			office.followLink(name),
		);
};
