import { randomUUID } from "node:crypto";
import { Language, Provider, Role } from "../../functions/domain/enums.js";
import { getKakaoLinkRef } from "../../functions/repositories/identities.js";
import { createFakeServerServices } from "../fakes/fakeServerServices.js";
import {
	buildGatewayToken,
	buildPaymentMethod,
	buildUser,
} from "./builders.js";
import content from "./content.json" with { type: "json" };
import { addRecord } from "./seedWriter.js";
import { TEST_ACCOUNTS } from "./testAccounts.js";

const addUserWithCard = (seed, fields) => {
	const user = addRecord(
		seed,
		"users",
		buildUser({
			language: Language.KOREAN,
			defaultPaymentMethodId: randomUUID(),
			...fields,
		}),
	);
	const card = addRecord(seed, "paymentMethods", buildPaymentMethod(user));
	addRecord(seed, "gatewayTokens", buildGatewayToken(card));
	return user;
};

/** Links all three providers to one sign-in, whose user id is `providerSubject`. */
const addSignIn = async (
	{ firestore, adminAuth, batch },
	{ providerSubject },
	customClaims,
) => {
	const providerData = ["google.com", "apple.com"].map((providerId) => ({
		providerId,
		uid: providerSubject,
	}));
	await adminAuth.importUsers([
		{ uid: providerSubject, providerData, customClaims },
	]);

	const linkRef = getKakaoLinkRef(
		{ firestore, ...createFakeServerServices() },
		{ provider: Provider.KAKAO, providerSubject },
	);
	batch.set(linkRef, { userId: providerSubject });
};

const addTestAccount = async (seed, account, { role, barId = null }) => {
	const { providerSubject, displayName } = account;
	await addSignIn(seed, account, { role, barId });
	return addUserWithCard(seed, {
		id: providerSubject,
		providerSubject,
		displayName,
		role,
		barId,
	});
};

export const addDemoAccounts = async (seed, tourBar) => {
	await addSignIn(seed, TEST_ACCOUNTS.newUser);
	await addTestAccount(seed, TEST_ACCOUNTS.operator, { role: Role.OPERATOR });
	return {
		owner: await addTestAccount(seed, TEST_ACCOUNTS.owner, {
			role: Role.OWNER,
			barId: tourBar.id,
		}),
		guest: await addTestAccount(seed, TEST_ACCOUNTS.guest, {
			role: Role.GUEST,
		}),
		otherGuests: content.guestNames.map((displayName) =>
			addUserWithCard(seed, { displayName }),
		),
	};
};
