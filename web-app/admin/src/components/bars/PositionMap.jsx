import "maplibre-gl/dist/maplibre-gl.css";
import { useEffect, useRef, useState, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { createPositionMap } from "../../utils/positionMap.js";

const darkSchemeQuery = matchMedia("(prefers-color-scheme: dark)");

const subscribeToColorScheme = (onChange) => {
	darkSchemeQuery.addEventListener("change", onChange);
	return () => darkSchemeQuery.removeEventListener("change", onChange);
};

/** Shows `position`, which may be null, and calls `onChange` on a click or a dragged pin. */
const PositionMap = ({ position, onChange }) => {
	const { t, i18n } = useTranslation();
	const { language } = i18n;
	const isDark = useSyncExternalStore(
		subscribeToColorScheme,
		() => darkSchemeQuery.matches,
	);
	const containerRef = useRef(null);
	const [map, setMap] = useState(null);

	useEffect(() => {
		const newMap = createPositionMap({
			container: containerRef.current,
			isDark,
			language,
			locale: {
				"Map.Title": t("map.title"),
				"Marker.Title": t("map.pin"),
				"NavigationControl.ZoomIn": t("map.zoomIn"),
				"NavigationControl.ZoomOut": t("map.zoomOut"),
			},
		});
		setMap(newMap);
		return newMap.removeMap;
	}, [isDark, language, t]);

	useEffect(() => map?.showPosition(position), [map, position]);
	useEffect(() => map?.subscribeToPosition(onChange), [map, onChange]);

	return <div ref={containerRef} className="map" aria-busy />;
};

export default PositionMap;
