import { MAX_MAP_ZOOM } from "@hanjari/functions/domain/map/extent";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useBarFilter } from "../../../context/guest/BarFilterContext";
import { useServices } from "../../../context/ServicesContext";
import { createOverlay } from "../../../utils/mapOverlay";
import {
	createOverlayLayers,
	PIN_IMAGES,
} from "../../../utils/mapOverlayLayers";
import {
	createPinIndex,
	FeatureKind,
	findPressedFeature,
} from "../../../utils/mapPins";
import { useIsDarkTheme, useStyles } from "../../../utils/styles/theme";

/** Draws `bars`. A press zooms into a cluster, or selects the bars at that point, if any. */
const MapCanvas = ({
	bars,
	selectedBar,
	camera,
	viewport,
	onSelectBars,
	onMoveCamera,
	onViewportChange,
	onError,
}) => {
	const { MapView } = useServices();
	const { i18n } = useTranslation();
	const { station, radiusMeters, position } = useBarFilter();
	const isDark = useIsDarkTheme();
	const overlayLayers = useStyles(createOverlayLayers);
	const pinIndex = useMemo(() => createPinIndex(bars), [bars]);
	const overlay = useMemo(
		() =>
			createOverlay({
				station,
				radiusMeters,
				pinIndex,
				viewport,
				selectedBar,
				position,
			}),
		[station, radiusMeters, pinIndex, viewport, selectedBar, position],
	);

	// Centring keeps the pin clear of the preview card.
	const selectFeature = ({ geometry }, barIds) => {
		onSelectBars(barIds);
		onMoveCamera({ center: geometry.coordinates, zoom: viewport.zoom });
	};

	const expandCluster = (cluster) => {
		const { clusterId } = cluster.properties;
		const zoom = pinIndex.getExpansionZoom(clusterId);
		if (zoom > MAX_MAP_ZOOM)
			selectFeature(cluster, pinIndex.listBarIds(clusterId));
		else onMoveCamera({ center: cluster.geometry.coordinates, zoom });
	};

	const handlePress = (event) => {
		const feature = findPressedFeature(event);
		if (!feature) onSelectBars([]);
		else if (feature.properties.kind === FeatureKind.CLUSTER)
			expandCluster(feature);
		else selectFeature(feature, [feature.properties.barId]);
	};

	return (
		<View style={StyleSheet.absoluteFill}>
			<MapView
				isDark={isDark}
				language={i18n.language}
				camera={camera}
				overlay={overlay}
				overlayLayers={overlayLayers}
				images={PIN_IMAGES}
				onViewportChange={onViewportChange}
				onPress={handlePress}
				onError={onError}
			/>
		</View>
	);
};

export default MapCanvas;
