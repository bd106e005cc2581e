import { findCheckInPositionError } from "@hanjari/functions/domain/checkIn";
import { ErrorCode } from "@hanjari/functions/domain/errors";
import { LocationStatus } from "./locationStatus";

export const CheckInFailureReason = {
	TOO_EARLY: "tooEarly",
	TOO_FAR: "tooFar",
	WEAK_SIGNAL: "weakSignal",
	LOCATION_OFF: "locationOff",
	PERMISSION_DENIED: "permissionDenied",
	APPROXIMATE: "approximate",
};

const REASON_BY_LOCATION_STATUS = {
	[LocationStatus.SERVICES_OFF]: CheckInFailureReason.LOCATION_OFF,
	[LocationStatus.PERMISSION_DENIED]: CheckInFailureReason.PERMISSION_DENIED,
	[LocationStatus.APPROXIMATE]: CheckInFailureReason.APPROXIMATE,
	[LocationStatus.TIMED_OUT]: CheckInFailureReason.WEAK_SIGNAL,
};

/**
 * Returns `{ reason, distanceMeters }` if a result of `location.getPosition`
 * rules out a check-in, or null. Without `bar`, only the server judges distance.
 */
export const findLocationFailure = (bar, { status, position }) => {
	const reason = REASON_BY_LOCATION_STATUS[status];
	if (reason) return { reason };
	if (!bar || !position) return null;

	const error = findCheckInPositionError(bar, position);
	if (!error) return null;

	const { code, distanceMeters } = error.details;
	return code === ErrorCode.CHECK_IN_TOO_FAR
		? { reason: CheckInFailureReason.TOO_FAR, distanceMeters }
		: { reason: CheckInFailureReason.WEAK_SIGNAL };
};
