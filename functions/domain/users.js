import { pick } from "es-toolkit";
import { canCancelFreely } from "./deadlines.js";
import { Role, UserStatus, VISIT_STATUSES } from "./enums.js";
import { DomainError, ErrorCode } from "./errors.js";
import { MAX_DISPLAY_NAME_LENGTH } from "./limits.js";
import { createTextSchema } from "./schemas.js";
import { listSearchKeys } from "./substringIndex.js";
import { NO_PENALTY } from "./suspension.js";

export const GUEST_CLAIMS = { role: Role.GUEST, barId: null };

export const displayNameSchema = createTextSchema({
	maxLength: MAX_DISPLAY_NAME_LENGTH,
});

const PROFILE_FIELD_NAMES = [
	"provider",
	"providerSubject",
	"birthDate",
	"language",
	"memberCode",
];

/** Returns the fields of a `users` document that hold the name. */
export const createNameFields = (displayName) => ({
	displayName,
	searchKeys: listSearchKeys(displayName),
});

/** Returns the fields of a new `users` document. */
export const createUserFields = ({ now, ...profile }) => ({
	...pick(profile, PROFILE_FIELD_NAMES),
	...createNameFields(profile.displayName),
	...GUEST_CLAIMS,
	status: UserStatus.ACTIVE,
	pointsBalance: 0,
	defaultPaymentMethodId: null,
	...NO_PENALTY,
	formerUserIds: [],
	notificationsReadAt: null,
	consentedAt: now,
	createdAt: now,
});

export const assertActiveUser = (user) => {
	if (user?.status !== UserStatus.ACTIVE) {
		throw new DomainError(
			ErrorCode.PERMISSION_DENIED,
			`the caller's account has status=${user?.status ?? "unregistered"}`,
		);
	}
};

export const assertHasCard = (user) => {
	if (!user.defaultPaymentMethodId) {
		throw new DomainError(
			ErrorCode.CARD_REQUIRED,
			`userId=${user.id} has no default card`,
		);
	}
};

/** Returns the DomainError that refuses a withdrawal, or null. */
export const findWithdrawalError = ({
	activeReservations,
	hasPendingOrder,
	now,
}) => {
	const visit = activeReservations.find(({ status }) =>
		VISIT_STATUSES.includes(status),
	);
	if (visit) {
		return new DomainError(
			ErrorCode.WITHDRAWAL_DURING_VISIT,
			`reservationId=${visit.id} has status=${visit.status}`,
		);
	}
	if (hasPendingOrder) {
		return new DomainError(
			ErrorCode.WITHDRAWAL_WITH_PENDING_ORDER,
			"an order has status=pending",
		);
	}
	const bindingReservation = activeReservations.find(
		(reservation) => !canCancelFreely(reservation, now),
	);
	if (bindingReservation) {
		return new DomainError(
			ErrorCode.WITHDRAWAL_PAST_CANCELLATION_DEADLINE,
			`reservationId=${bindingReservation.id} is past its free cancellation deadline`,
		);
	}
	return null;
};
