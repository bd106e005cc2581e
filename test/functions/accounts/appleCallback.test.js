import { getEmulatorFunctionsUrl } from "../../../dev/addresses.js";
import { getAppleCallbackUrl } from "../../../functions/domain/appIdentity.js";

const CALLBACK_URL = getAppleCallbackUrl(getEmulatorFunctionsUrl());
const INTENT_FRAGMENT = "#Intent;scheme=hanjari;package=kr.hanjari.app;end";

const postForm = (fields) =>
	fetch(CALLBACK_URL, {
		method: "POST",
		body: new URLSearchParams(fields),
		redirect: "manual",
	});

const getRedirectUrl = async (fields) =>
	new URL((await postForm(fields)).headers.get("Location"));

test("redirects to the Android app with Apple's fields and no others", async () => {
	const { href } = await getRedirectUrl({
		state: "s1",
		code: "c1",
		id_token: "a.b.c",
		redirect_uri: "other",
	});

	expect(href).toBe(
		`intent://apple-sign-in?state=s1&code=c1&id_token=a.b.c${INTENT_FRAGMENT}`,
	);
});

test.each([
	["user", JSON.stringify({ name: { firstName: "하늘", lastName: "김" } })],
	["error", "user_cancelled_authorize"],
])("forwards %s unchanged", async (fieldName, value) => {
	const { searchParams } = await getRedirectUrl({
		state: "s1",
		[fieldName]: value,
	});

	expect(searchParams.get(fieldName)).toBe(value);
});

test("lets no field change the intent's target", async () => {
	const { hash } = await getRedirectUrl({
		state: "#Intent;package=other.app;end",
	});

	expect(hash).toBe(INTENT_FRAGMENT);
});

test("refuses a post without state", async () => {
	expect((await postForm({ code: "c1" })).status).toBe(400);
});

test("refuses a GET", async () => {
	expect((await fetch(CALLBACK_URL)).status).toBe(405);
});
