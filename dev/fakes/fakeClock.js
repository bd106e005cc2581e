/** A clock that can be set. It runs on from there at the pace of `getSystemMs`. */
export const createFakeClock = (getSystemMs = Date.now) => {
	let offsetMs = 0;
	return {
		getNow: () => new Date(getSystemMs() + offsetMs),
		setNow: (instant) => {
			offsetMs = instant.getTime() - getSystemMs();
		},
	};
};
