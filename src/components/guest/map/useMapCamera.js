import { useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useBarFilter } from "../../../context/guest/BarFilterContext";
import { getCircleCamera } from "../../../utils/mapGeometry";

/** The camera frames the search area, and frames it again whenever the area changes. */
export const useMapCamera = () => {
	const {
		station: { lat, lng },
		radiusMeters,
	} = useBarFilter();
	const { width } = useWindowDimensions();
	const [lastMove, setLastMove] = useState(null);
	const areaCamera = useMemo(
		() => getCircleCamera({ lat, lng }, radiusMeters, width),
		[lat, lng, radiusMeters, width],
	);

	const moveCamera = (camera) => setLastMove({ areaCamera, camera });
	return {
		camera: lastMove?.areaCamera === areaCamera ? lastMove.camera : areaCamera,
		moveCamera,
		// A new object, so that the view also returns from a drag.
		resetCamera: () => moveCamera({ ...areaCamera }),
	};
};
