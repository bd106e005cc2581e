import { useEffect } from "react";
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withRepeat,
	withTiming,
} from "react-native-reanimated";
import { RADIUS, useColors } from "../../utils/styles/theme";

const PULSE_MS = 800;

/** A pulsing block that stands where content will appear. */
const Skeleton = ({
	width = "100%",
	height = 16,
	borderRadius = RADIUS.sm,
	style,
}) => {
	const colors = useColors();
	const opacity = useSharedValue(1);
	const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

	useEffect(() => {
		opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_MS }), -1, true));
	}, [opacity]);

	return (
		<Animated.View
			style={[
				{ width, height, borderRadius, backgroundColor: colors.border },
				pulseStyle,
				style,
			]}
		/>
	);
};

export default Skeleton;
