import {
	MAX_RADIUS_METERS,
	MIN_RADIUS_METERS,
} from "@hanjari/functions/domain/barList";
import Slider from "@react-native-community/slider";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useBarFilter } from "../../../context/guest/BarFilterContext";
import { formatDistance } from "../../../utils/formatters";
import {
	MAX_FONT_SCALE,
	MIN_TARGET_SIZE,
	useColors,
} from "../../../utils/styles/theme";
import AppText from "../../common/AppText";
import Row from "../../common/Row";

const STEP_METERS = 500;
// A label that changed width would move the track under the finger.
const LABEL_WIDTH = 88;

/** A drag changes only the label. The filter follows when the thumb is released. */
const RadiusSlider = () => {
	const { t } = useTranslation();
	const colors = useColors();
	const { fontScale } = useWindowDimensions();
	const { radiusMeters, setRadiusMeters } = useBarFilter();
	const [draggedMeters, setDraggedMeters] = useState(null);
	const isDragging = useRef(false);
	const label = t("home.withinRadius", {
		distance: formatDistance(draggedMeters ?? radiusMeters),
	});

	const handleSlidingStart = () => {
		isDragging.current = true;
	};

	// A screen reader steps the value with no drag around it.
	const handleValueChange = (meters) =>
		isDragging.current ? setDraggedMeters(meters) : setRadiusMeters(meters);

	const handleSlidingComplete = (meters) => {
		isDragging.current = false;
		setDraggedMeters(null);
		setRadiusMeters(meters);
	};

	return (
		<Row>
			<AppText
				variant="captionStrong"
				aria-live="polite"
				style={{ width: LABEL_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }}
			>
				{label}
			</AppText>
			<Slider
				accessibilityLabel={t("home.radius")}
				accessibilityValue={{ text: label }}
				minimumValue={MIN_RADIUS_METERS}
				maximumValue={MAX_RADIUS_METERS}
				step={STEP_METERS}
				value={radiusMeters}
				tapToSeek
				minimumTrackTintColor={colors.primary}
				maximumTrackTintColor={colors.border}
				thumbTintColor={colors.primary}
				onSlidingStart={handleSlidingStart}
				onValueChange={handleValueChange}
				onSlidingComplete={handleSlidingComplete}
				style={styles.slider}
			/>
		</Row>
	);
};

const styles = StyleSheet.create({
	slider: { flex: 1, height: MIN_TARGET_SIZE },
});

export default RadiusSlider;
