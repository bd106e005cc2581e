import { CHECK_IN_RADIUS_METERS } from "@hanjari/functions/domain/checkIn";
import {
	MAX_MAP_ZOOM,
	MIN_MAP_ZOOM,
} from "@hanjari/functions/domain/map/extent";
import { createMapStyle } from "@hanjari/functions/domain/mapStyle";
import { round } from "es-toolkit";
import maplibre from "maplibre-gl";
import { Protocol } from "pmtiles";
import glyphsPath from "../../../../assets/map/glyphs/Pretendard-SemiBold/0-255.pbf?url";
import tilesPath from "../../../../assets/map/seoul.pmtiles?url";

const CITY_VIEW = { center: { lat: 37.55, lng: 126.99 }, zoom: 11 };
const STREET_ZOOM = 15.5;
const TILE_SIZE_PX = 512;
const COORDINATE_DECIMALS = 6;

maplibre.addProtocol("pmtiles", new Protocol().tile);

const toAbsoluteUrl = (path) => new URL(path, window.location.origin).href;

const getCheckInDiameterPx = (position, zoom) =>
	2 *
	CHECK_IN_RADIUS_METERS *
	maplibre.MercatorCoordinate.fromLngLat(
		position,
	).meterInMercatorCoordinateUnits() *
	TILE_SIZE_PX *
	2 ** zoom;

/** Draws the base map in `container`, with a draggable pin and its check-in circle. */
export const createPositionMap = ({ container, isDark, language, locale }) => {
	const style = createMapStyle({
		isDark,
		language,
		tilesUrl: toAbsoluteUrl(tilesPath),
		// There is one glyph file, but MapLibre requires both tokens.
		glyphsUrl: `${toAbsoluteUrl(glyphsPath)}#{fontstack}/{range}`,
	});
	// The wheel scrolls the form, and a tilted map would distort the circle.
	const map = new maplibre.Map({
		container,
		style,
		locale,
		...CITY_VIEW,
		scrollZoom: false,
		maxPitch: 0,
		minZoom: MIN_MAP_ZOOM,
		maxZoom: MAX_MAP_ZOOM,
		attributionControl: {
			compact: false,
			customAttribution: "© OpenStreetMap contributors",
		},
	});
	map.addControl(new maplibre.NavigationControl({ showCompass: false }));
	container.ariaBusy = true;
	map.once("idle", () => {
		container.ariaBusy = false;
	});

	const circle = new maplibre.Marker({
		element: document.createElement("div"),
		className: "check-in-circle",
	});
	const pin = new maplibre.Marker({ color: "var(--accent)", draggable: true });
	const resizeCircle = () => {
		circle.getElement().style.width = `${getCheckInDiameterPx(map.getCenter(), map.getZoom())}px`;
	};
	map.on("zoom", resizeCircle);

	return {
		showPosition: (position) => {
			if (!position) {
				circle.remove();
				pin.remove();
				return;
			}
			const isFirstPosition = !pin.getLngLat();
			if (isFirstPosition || !map.getBounds().contains(position))
				map.jumpTo({ center: position, zoom: STREET_ZOOM });
			circle.setLngLat(position).addTo(map);
			pin.setLngLat(position).addTo(map);
			resizeCircle();
		},
		subscribeToPosition: (onChange) => {
			const reportPosition = ({ lat, lng }) =>
				onChange({
					lat: round(lat, COORDINATE_DECIMALS),
					lng: round(lng, COORDINATE_DECIMALS),
				});
			const subscriptions = [
				map.on("click", ({ lngLat }) => reportPosition(lngLat)),
				pin.on("dragend", () => reportPosition(pin.getLngLat())),
			];
			return () => subscriptions.forEach(({ unsubscribe }) => unsubscribe());
		},
		removeMap: () => map.remove(),
	};
};
