import { MAP_BOUNDS } from "@hanjari/functions/domain/map/extent";
import { toPosition } from "@hanjari/functions/domain/map/geoJson";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../../utils/styles/theme";
import ErrorState from "../../common/ErrorState";
import Row from "../../common/Row";
import Stack from "../../common/Stack";
import { useBottomInset } from "../../common/useBottomInset";
import MapCanvas from "./MapCanvas";
import MapCredit from "./MapCredit";
import MapEmptyCard from "./MapEmptyCard";
import MapLocateButton from "./MapLocateButton";
import MapPreview from "./MapPreview";
import MapSearchHereButton from "./MapSearchHereButton";
import { useMapCamera } from "./useMapCamera";
import { useMapSelection } from "./useMapSelection";

/** The map of `bars`, with the controls that float over it. */
const MapContent = ({ bars }) => {
	const bottomInset = useBottomInset();
	const { camera, moveCamera, resetCamera } = useMapCamera();
	const { selectedBar, selectedBars, selectBars, previewBar, clearSelection } =
		useMapSelection(bars);
	// The map reports its bounds only after it has moved.
	const [viewport, setViewport] = useState({ ...camera, bounds: MAP_BOUNDS });
	const [error, setError] = useState(null);

	if (error) return <ErrorState error={error} onRetry={() => setError(null)} />;

	// The map runs under the home bar, and its controls stay above it.
	return (
		<Stack isFlexible style={{ marginBottom: -bottomInset }}>
			<MapCanvas
				bars={bars}
				selectedBar={selectedBar}
				camera={camera}
				viewport={viewport}
				onSelectBars={selectBars}
				onMoveCamera={moveCamera}
				onViewportChange={setViewport}
				onError={setError}
			/>
			<View style={[styles.controls, { marginBottom: bottomInset }]}>
				<MapSearchHereButton center={toPosition(viewport.center)} />
				<Row style={styles.toolbar}>
					<MapCredit />
					<MapLocateButton
						onMoveCamera={moveCamera}
						onResetCamera={resetCamera}
					/>
				</Row>
				{bars.length === 0 && <MapEmptyCard />}
				{selectedBar && (
					<MapPreview
						bar={selectedBar}
						bars={selectedBars}
						onChangeBar={previewBar}
						onClose={clearSelection}
					/>
				)}
			</View>
		</Stack>
	);
};

const styles = StyleSheet.create({
	controls: {
		flex: 1,
		gap: SPACING.sm,
		padding: SPACING.md,
		pointerEvents: "box-none",
	},
	toolbar: {
		marginTop: "auto",
		justifyContent: "space-between",
		pointerEvents: "box-none",
	},
});

export default MapContent;
