import stations from "../../data/stations.json" with { type: "json" };
import { createPositionNear } from "../../dev/fakes/fakeDevice.js";

export const getPositionNearStation = (stationId, distanceMeters) =>
	createPositionNear(
		stations.find(({ id }) => id === stationId),
		distanceMeters,
	);

/** Seeds each of `barSpecs`, `distanceMeters` north of its station. In turn, since bars share shards. */
export const seedBarsNearStations = async (database, barSpecs) => {
	const bars = [];
	for (const {
		stationId = "euljiro-3-ga",
		distanceMeters = 100,
		...fields
	} of barSpecs) {
		const { lat, lng } = getPositionNearStation(stationId, distanceMeters);
		bars.push(
			await database.seedBar({
				lat,
				lng,
				nearestStationId: stationId,
				...fields,
			}),
		);
	}
	return bars;
};

export const seedWishlistEntry = (database, guest, barId) =>
	database.seedRecord("wishlistEntries", {
		id: `${guest.id}_${barId}`,
		userId: guest.id,
		barId,
		createdAt: new Date(),
	});
