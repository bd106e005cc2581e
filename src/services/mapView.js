import {
	MAP_BOUNDS,
	MAX_MAP_ZOOM,
	MIN_MAP_ZOOM,
} from "@hanjari/functions/domain/map/extent";
import { createMapStyle } from "@hanjari/functions/domain/mapStyle";
import {
	Camera,
	GeoJSONSource,
	Images,
	Layer,
	Map as NativeMap,
} from "@maplibre/maplibre-react-native";
import { useEffect, useMemo, useRef, useState } from "react";
import { prepareMapFiles } from "./mapFiles";

/**
 * The base map, which fills its parent, under a GeoJSON overlay.
 *
 * - `camera`: `{ center, zoom }`. The view moves whenever this is a new object.
 * - `overlay`, `overlayLayers`: a FeatureCollection, and style layers without a source.
 * - `images`: the asset of each `icon-image` name.
 * - `onViewportChange({ center, zoom, bounds })`: the view has stopped moving.
 * - `onPress({ lngLat, features })`: `features` are the overlay's, within 22 pt.
 * - `onError(error)`: the map could not load. Pass a stable function.
 */
export const MapView = ({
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
	const cameraRef = useRef(null);
	const [fileUrls, setFileUrls] = useState(null);
	const [isLoaded, setIsLoaded] = useState(false);

	useEffect(() => {
		prepareMapFiles().then(setFileUrls, onError);
	}, [onError]);

	// The native camera throws if it is moved before the map has loaded.
	useEffect(() => {
		if (isLoaded) cameraRef.current.easeTo(camera);
	}, [camera, isLoaded]);

	// MapLibre serializes each new style object.
	const mapStyle = useMemo(
		() => fileUrls && createMapStyle({ isDark, language, ...fileUrls }),
		[isDark, language, fileUrls],
	);
	if (!mapStyle) return null;

	const handlePress = (event) => {
		// A press on the source would otherwise reach the map too.
		event.stopPropagation();
		const { lngLat, features = [] } = event.nativeEvent;
		onPress({ lngLat, features });
	};

	return (
		<NativeMap
			mapStyle={mapStyle}
			// A SurfaceView does not follow the stack navigator's transitions.
			androidView="texture"
			attribution={false}
			logo={false}
			touchPitch={false}
			touchRotate={false}
			onPress={handlePress}
			onRegionDidChange={({ nativeEvent: { center, zoom, bounds } }) =>
				onViewportChange({ center, zoom, bounds })
			}
			onDidFinishLoadingMap={() => setIsLoaded(true)}
			onDidFailLoadingMap={() =>
				onError(
					new Error(`MapLibre failed to load tilesUrl=${fileUrls.tilesUrl}`),
				)
			}
		>
			<Camera
				ref={cameraRef}
				initialViewState={camera}
				minZoom={MIN_MAP_ZOOM}
				maxZoom={MAX_MAP_ZOOM}
				maxBounds={MAP_BOUNDS}
			/>
			<Images images={images} />
			<GeoJSONSource id="overlay" data={overlay} onPress={handlePress}>
				{overlayLayers.map((layer) => (
					<Layer key={layer.id} {...layer} />
				))}
			</GeoJSONSource>
		</NativeMap>
	);
};
