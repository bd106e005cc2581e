import { randomInt } from "node:crypto";
import { boolean, object, string } from "yup";
import { requireGuest, requireSignIn } from "./access.js";
import { defineCallable } from "./defineFunction.js";
import { isAdult, parseBirthDate } from "./domain/age.js";
import { Language, Provider, Role } from "./domain/enums.js";
import { DomainError, ErrorCode } from "./domain/errors.js";
import { toRecord } from "./domain/records.js";
import { createEnumSchema } from "./domain/schemas.js";
import { pickPenalty } from "./domain/suspension.js";
import {
	assertActiveUser,
	createUserFields,
	displayNameSchema,
} from "./domain/users.js";
import {
	assertRegistrableIdentity,
	deleteSignIn,
	getKakaoLinkRef,
	getPenaltyCarryOverRef,
	isUserNotFoundError,
} from "./repositories/identities.js";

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
		await adminAuth.setCustomUserClaims(auth.uid, {
			role: Role.GUEST,
			barId: null,
		});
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
			const carryOverRef = getPenaltyCarryOverRef(context, identity);
			const [user, carryOver] = (
				await transaction.getAll(userRef, carryOverRef)
			).map(toRecord);
			if (user) return;

			const memberCode = generateMemberCode();
			const penalty =
				carryOver && now < carryOver.expiresAt ? pickPenalty(carryOver) : {};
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
			transaction.delete(carryOverRef);
		});
	},
});

export const setDisplayName = defineCallable({
	authorize: requireGuest,
	schema: object({ displayName: displayNameSchema }),
	handler: ({ firestore, user, payload }) =>
		firestore.runTransaction(async (transaction) => {
			const userRef = firestore.doc(`users/${user.id}`);
			// A withdrawal since `authorize` has erased the name, which must stay erased.
			assertActiveUser(toRecord(await transaction.get(userRef)));
			transaction.update(userRef, payload);
		}),
});

/** Sets the language of the user's pushes. */
export const setLanguage = defineCallable({
	authorize: requireGuest,
	schema: object({ language: createEnumSchema(Language) }),
	handler: async ({ firestore, user, payload }) => {
		await firestore.doc(`users/${user.id}`).update(payload);
	},
});
