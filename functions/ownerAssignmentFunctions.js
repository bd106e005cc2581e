import { pick } from "es-toolkit";
import { object } from "yup";
import { requireOperator } from "./access.js";
import { defineCallable } from "./defineFunction.js";
import { Role, UserStatus } from "./domain/enums.js";
import { DomainError, ErrorCode } from "./domain/errors.js";
import { memberCodeSchema } from "./domain/memberCodes.js";
import { toRecords } from "./domain/records.js";
import { idSchema } from "./domain/schemas.js";
import { GUEST_CLAIMS } from "./domain/users.js";
import { requireRecord } from "./repositories/records.js";

/** Only a guest, or an owner of `barId` itself, can gain or lose that bar. */
const assertRoleChangeAllowed = (member, barId) => {
	if (member?.status !== UserStatus.ACTIVE) {
		throw new DomainError(
			ErrorCode.MEMBER_NOT_FOUND,
			`the member's account has status=${member?.status ?? "unregistered"}`,
		);
	}
	if (member.role !== Role.GUEST && member.barId !== barId) {
		throw new DomainError(
			ErrorCode.ROLE_CONFLICT,
			`userId=${member.id} has role=${member.role} and barId=${member.barId}`,
			{ reason: member.role },
		);
	}
};

// The claims come first: the phone refreshes its token when the document changes.
const changeRole = async (
	{ firestore, adminAuth, payload },
	member,
	claims,
) => {
	assertRoleChangeAllowed(member, payload.barId);
	const memberRef = firestore.doc(`users/${member.id}`);
	await adminAuth.setCustomUserClaims(member.id, claims);

	try {
		await firestore.runTransaction(async (transaction) => {
			const currentMember = requireRecord(await transaction.get(memberRef));
			assertRoleChangeAllowed(currentMember, payload.barId);
			transaction.update(memberRef, claims);
		});
	} catch (error) {
		// The document did not change, so the claims must return to its values.
		const currentMember = requireRecord(await memberRef.get());
		await adminAuth.setCustomUserClaims(
			member.id,
			pick(currentMember, ["role", "barId"]),
		);
		throw error;
	}
};

export const assignOwner = defineCallable({
	authorize: requireOperator,
	schema: object({ barId: idSchema, memberCode: memberCodeSchema }),
	handler: async (context) => {
		const { firestore } = context;
		const { barId, memberCode } = context.payload;
		requireRecord(await firestore.doc(`bars/${barId}`).get());
		const [member] = toRecords(
			await firestore
				.collection("users")
				.where("memberCode", "==", memberCode)
				.get(),
		);
		await changeRole(context, member, { role: Role.OWNER, barId });
	},
});

export const revokeOwner = defineCallable({
	authorize: requireOperator,
	schema: object({ barId: idSchema, userId: idSchema }),
	handler: async (context) => {
		const { barId, userId } = context.payload;
		const owner = requireRecord(
			await context.firestore.doc(`users/${userId}`).get(),
			{ barId },
		);
		await changeRole(context, owner, GUEST_CLAIMS);
	},
});
