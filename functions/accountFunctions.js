import { randomInt } from "node:crypto";
import { boolean, object, string } from "yup";
import { requireGuest, requireSignIn } from "./access.js";
import { defineCallable } from "./defineFunction.js";
import { isAdult, parseBirthDate } from "./domain/age.js";
import { Language, Provider } from "./domain/enums.js";
import { DomainError, ErrorCode } from "./domain/errors.js";
import { toRecord } from "./domain/records.js";
import { createEnumSchema } from "./domain/schemas.js";
import {
	assertActiveUser,
	createNameFields,
	createUserFields,
	displayNameSchema,
	GUEST_CLAIMS,
} from "./domain/users.js";
import {
	assertRegistrableIdentity,
	deleteSignIn,
	getKakaoLinkRef,
	isUserNotFoundError,
} from "./repositories/identities.js";
import { consumePenaltyCarryOver } from "./repositories/penalties.js";
import { getCallerRef, readActiveCaller } from "./repositories/users.js";

// No 0, O, 1, I or L: the code is read out to support.
const MEMBER_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const MEMBER_CODE_LENGTH = 8;
const PROVIDER_BY_FIREBASE_ID = {
	"google.com": Provider.GOOGLE,
	"apple.com": Provider.APPLE,
};

const generateMemberCode = () =>
	Array.from(
		{ length: MEMBER_CODE_LENGTH },
		() => MEMBER_CODE_ALPHABET[randomInt(MEMBER_CODE_ALPHABET.length)],
	).join("");

const getIdentity = ({ kakaoUserId, firebase }) => {
	if (kakaoUserId)
		return { provider: Provider.KAKAO, providerSubject: kakaoUserId };

	const provider = PROVIDER_BY_FIREBASE_ID[firebase.sign_in_provider];
	if (!provider) {
		throw new DomainError(
			ErrorCode.SIGN_IN_REFUSED,
			`sign_in_provider=${firebase.sign_in_provider} is not supported`,
		);
	}
	return {
		provider,
		providerSubject: firebase.identities[firebase.sign_in_provider][0],
	};
};

const requireAdultBirthDate = async (context, identity) => {
	const { auth, payload, now } = context;
	const birthDate = parseBirthDate(payload.birthDate, now);
	if (!birthDate) {
		throw new DomainError(
			ErrorCode.INVALID_PAYLOAD,
			"birthDate is not a past date",
			{ field: "birthDate" },
		);
	}
	if (!isAdult(birthDate, now)) {
		// The sign-in holds a minor's name and email address.
		await deleteSignIn(context, auth.uid);
		await getKakaoLinkRef(context, identity).delete();
		throw new DomainError(
			ErrorCode.UNDERAGE,
			`uid=${auth.uid} is not an adult`,
		);
	}
	return birthDate;
};

const grantGuestRole = async ({ adminAuth, auth }) => {
	try {
		await adminAuth.setCustomUserClaims(auth.uid, GUEST_CLAIMS);
	} catch (error) {
		if (!isUserNotFoundError(error)) throw error;
		throw new DomainError(
			ErrorCode.UNAUTHENTICATED,
			`the sign-in of uid=${auth.uid} was deleted`,
		);
	}
};

export const registerAccount = defineCallable({
	authorize: requireSignIn,
	schema: object({
		displayName: displayNameSchema,
		birthDate: string().required().max(32),
		language: createEnumSchema(Language),
		hasConsented: boolean().required().isTrue(),
	}),
	handler: async (context) => {
		const { firestore, auth, payload, now } = context;
		const userRef = firestore.doc(`users/${auth.uid}`);
		const existingUser = toRecord(await userRef.get());
		if (existingUser) {
			assertActiveUser(existingUser);
			return;
		}

		const identity = getIdentity(auth.token);
		await assertRegistrableIdentity(context, identity, auth.uid);
		const birthDate = await requireAdultBirthDate(context, identity);
		await grantGuestRole(context);

		await firestore.runTransaction(async (transaction) => {
			if ((await transaction.get(userRef)).exists) return;

			const penalty = await consumePenaltyCarryOver(
				context,
				transaction,
				identity,
			);
			const memberCode = generateMemberCode();
			// Fails on a code in use, so that no two members share one.
			transaction.create(firestore.doc(`memberCodes/${memberCode}`), {
				userId: auth.uid,
			});
			transaction.create(userRef, {
				...createUserFields({
					...payload,
					...identity,
					birthDate,
					memberCode,
					now,
				}),
				...penalty,
			});
		});
	},
});

export const setDisplayName = defineCallable({
	authorize: requireGuest,
	schema: object({ displayName: displayNameSchema }),
	handler: (context) =>
		context.firestore.runTransaction(async (transaction) => {
			await readActiveCaller(context, transaction);
			transaction.update(
				getCallerRef(context),
				createNameFields(context.payload.displayName),
			);
		}),
});

/** Sets the language of the user's pushes. */
export const setLanguage = defineCallable({
	authorize: requireGuest,
	schema: object({ language: createEnumSchema(Language) }),
	handler: async (context) => {
		await getCallerRef(context).update(context.payload);
	},
});
