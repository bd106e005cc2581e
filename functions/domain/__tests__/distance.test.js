import { getDistanceMeters } from "../distance.js";

test.each([
	["the same position", { lat: 60, lng: 127 }, 0],
	["0.01 degrees of latitude", { lat: 60.01, lng: 127 }, 1112],
	["0.01 degrees of longitude", { lat: 60, lng: 127.01 }, 556],
])("at latitude 60, measures %s", (_, position, expectedMeters) => {
	expect(getDistanceMeters({ lat: 60, lng: 127 }, position)).toBeCloseTo(
		expectedMeters,
		0,
	);
});
