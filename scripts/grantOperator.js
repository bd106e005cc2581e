// Makes a Google account an operator. It must have signed in once, to the back
// office or the app. Uses Application Default Credentials.
// Usage: GOOGLE_CLOUD_PROJECT=<project id> node scripts/grantOperator.js <email>
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { Language, Provider, Role } from "../functions/domain/enums.js";
import { requireSettings } from "../functions/domain/settings.js";
import { createUserFields } from "../functions/domain/users.js";

const OPERATOR_CLAIMS = { role: Role.OPERATOR, barId: null };

const { GOOGLE_CLOUD_PROJECT: projectId, email } = requireSettings({
	GOOGLE_CLOUD_PROJECT: process.env.GOOGLE_CLOUD_PROJECT,
	email: process.argv[2],
});
initializeApp({ projectId });

const { uid, providerData } = await getAuth().getUserByEmail(email);
const googleAccount = providerData.find(
	({ providerId }) => providerId === "google.com",
);
if (!googleAccount)
	throw new Error(`email=${email} has not signed in with Google`);

await getAuth().setCustomUserClaims(uid, OPERATOR_CLAIMS);

const userRef = getFirestore().doc(`users/${uid}`);
if ((await userRef.get()).exists) {
	await userRef.update(OPERATOR_CLAIMS);
} else {
	// This account skips the age gate, so it has no birth date and cannot reserve.
	const fields = createUserFields({
		provider: Provider.GOOGLE,
		providerSubject: googleAccount.uid,
		displayName: googleAccount.displayName ?? email,
		birthDate: null,
		language: Language.KOREAN,
		memberCode: "",
		now: new Date(),
	});
	await userRef.create({ ...fields, ...OPERATOR_CLAIMS, consentedAt: null });
}
console.log(`${email} is now an operator of ${projectId}.`);
