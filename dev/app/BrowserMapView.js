import {
	MAP_BOUNDS,
	MAX_MAP_ZOOM,
	MIN_MAP_ZOOM,
} from "@hanjari/functions/domain/map/extent";
import { createMapStyle } from "@hanjari/functions/domain/mapStyle";
import { Asset } from "expo-asset";
import maplibregl from "maplibre-gl";
import { Protocol } from "pmtiles";
import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GLYPHS_ASSET, TILES_ASSET } from "../../src/services/mapAssets";
import { FONTS, MIN_TARGET_SIZE } from "../../src/utils/styles/theme";

const HITBOX_RADIUS = MIN_TARGET_SIZE / 2;

maplibregl.addProtocol("pmtiles", new Protocol().tile);

const getAssetUrl = (asset) =>
	new URL(Asset.fromModule(asset).uri, window.location.href).href;

const createMap = ({ container, camera, images }) => {
	const map = new maplibregl.Map({
		container,
		...camera,
		minZoom: MIN_MAP_ZOOM,
		maxZoom: MAX_MAP_ZOOM,
		maxBounds: MAP_BOUNDS,
		attributionControl: false,
		dragRotate: false,
		touchPitch: false,
		localIdeographFontFamily: FONTS.semiBold,
	});
	map.touchZoomRotate.disableRotation();
	map.on("styleimagemissing", ({ id }) => map.addImage(id, images[id]));
	return map;
};

const loadImages = async (images) => {
	const entries = Object.entries(images).map(async ([name, asset]) => {
		const image = new Image();
		image.src = getAssetUrl(asset);
		await image.decode();
		return [name, image];
	});
	return Object.fromEntries(await Promise.all(entries));
};

const createStyle = ({ isDark, language, overlay, overlayLayers }) => {
	const baseStyle = createMapStyle({
		isDark,
		language,
		tilesUrl: getAssetUrl(TILES_ASSET),
		// There is one glyph file, so the required tokens go in the fragment.
		glyphsUrl: `${getAssetUrl(GLYPHS_ASSET)}#{fontstack}/{range}`,
	});
	return {
		...baseStyle,
		sources: {
			...baseStyle.sources,
			overlay: { type: "geojson", data: overlay },
		},
		layers: [
			...baseStyle.layers,
			...overlayLayers.map((layer) => ({ ...layer, source: "overlay" })),
		],
	};
};

const getViewport = (map) => ({
	center: map.getCenter().toArray(),
	zoom: map.getZoom(),
	bounds: map.getBounds().toArray().flat(),
});

const toPressEvent = (map, { lngLat, point: { x, y } }) => ({
	lngLat: lngLat.toArray(),
	features: map
		.queryRenderedFeatures([
			[x - HITBOX_RADIUS, y - HITBOX_RADIUS],
			[x + HITBOX_RADIUS, y + HITBOX_RADIUS],
		])
		.filter(({ source }) => source === "overlay"),
});

/** The contract of src/services/mapView.js, drawn by maplibre-gl. */
const BrowserMapView = ({
	isDark,
	language,
	camera,
	overlay,
	overlayLayers,
	images,
	onViewportChange,
	onPress,
	onError,
}) => {
	const containerRef = useRef(null);
	const [initialCamera] = useState(camera);
	const [loadedImages, setLoadedImages] = useState(null);
	const [map, setMap] = useState(null);
	const [isDrawing, setIsDrawing] = useState(true);

	useEffect(() => {
		loadImages(images).then(setLoadedImages, onError);
	}, [images, onError]);

	useEffect(() => {
		if (!loadedImages) return;
		const createdMap = createMap({
			container: containerRef.current,
			camera: initialCamera,
			images: loadedImages,
		});
		setMap(createdMap);
		return () => createdMap.remove();
	}, [initialCamera, loadedImages]);

	useEffect(() => {
		if (!map) return;
		const subscriptions = [
			map.on("moveend", () => onViewportChange(getViewport(map))),
			map.on("click", (event) => onPress(toPressEvent(map, event))),
			map.on("error", ({ error }) => onError(error)),
			map.on("dataloading", () => setIsDrawing(true)),
			map.on("movestart", () => setIsDrawing(true)),
			map.on("idle", () => setIsDrawing(false)),
		];
		return () =>
			subscriptions.forEach((subscription) => subscription.unsubscribe());
	}, [map, onViewportChange, onPress, onError]);

	// maplibre-gl applies only the difference from the current style.
	useEffect(() => {
		map?.setStyle(createStyle({ isDark, language, overlay, overlayLayers }));
	}, [map, isDark, language, overlay, overlayLayers]);

	// A new window width brings a new camera before maplibre-gl has noticed the new size.
	useEffect(() => {
		map?.resize().easeTo(camera);
	}, [map, camera]);

	return (
		<View
			ref={containerRef}
			testID="map-view"
			aria-busy={isDrawing}
			style={styles.map}
		/>
	);
};

const styles = StyleSheet.create({
	map: { flex: 1, overflow: "hidden", touchAction: "none" },
});

export default BrowserMapView;
