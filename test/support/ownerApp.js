import { setUpApp } from "./app";
import { seedOwnedBar } from "./ownerSeeds";
import { getFridayTime } from "./time";

/** Extends setUpApp with a bar, its owner and the seeds of seedOwnedBar for each test. */
export const setUpOwnerApp = () => {
	const app = setUpApp();
	beforeEach(async () => {
		Object.assign(app, await seedOwnedBar(app));
	});

	/** Launches as the owner on Friday at `time`. */
	const launchRouteAt = async (routeName, time, params) => {
		await app.setServerNow(getFridayTime(time));
		await app.launchAs(app.owner, routeName, params);
	};

	return Object.assign(app, {
		launchRouteAt,
		launchTabAt: (screen, time) => launchRouteAt("OwnerTabs", time, { screen }),
	});
};
