import {
	createFeature,
	createFeatureCollection,
	createPointFeature,
} from "@hanjari/functions/domain/map/geoJson";
import { compact } from "es-toolkit";
import { createCircleRing, padBounds } from "./mapGeometry";
import { createPinFeature, FeatureKind } from "./mapPins";

// The viewport is reported only when a drag ends, so pins just outside it are drawn too.
const VIEWPORT_PADDING_RATIO = 0.5;

/** Returns what is drawn over the base map. `selectedBar` and `position` are optional. */
export const createOverlay = ({
	station,
	radiusMeters,
	pinIndex,
	viewport,
	selectedBar,
	position,
}) => {
	const visibleFeatures = pinIndex.listFeatures({
		bounds: padBounds(viewport.bounds, VIEWPORT_PADDING_RATIO),
		zoom: viewport.zoom,
	});
	return createFeatureCollection(
		compact([
			createFeature("Polygon", [createCircleRing(station, radiusMeters)], {
				kind: FeatureKind.SEARCH_AREA,
			}),
			...visibleFeatures.filter(
				({ properties }) => !selectedBar || properties.barId !== selectedBar.id,
			),
			selectedBar && createPinFeature(selectedBar, FeatureKind.SELECTED_PIN),
			position && createPointFeature(position, { kind: FeatureKind.USER }),
		]),
	);
};
