/**
 * The `status` that `location.getPosition({ isPrecise, shouldPrompt })` resolves
 * with. AVAILABLE comes with a `position` as domain/checkIn describes it.
 * Without `shouldPrompt`, no system dialog opens.
 */
export const LocationStatus = {
	AVAILABLE: "available",
	SERVICES_OFF: "servicesOff",
	/** Only without `shouldPrompt`: the user has not been asked yet. */
	PERMISSION_UNDETERMINED: "permissionUndetermined",
	PERMISSION_DENIED: "permissionDenied",
	/** Only with `isPrecise`: the user granted approximate location. */
	APPROXIMATE: "approximate",
	TIMED_OUT: "timedOut",
};
