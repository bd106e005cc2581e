import { StyleSheet, View } from "react-native";
import { RADIUS, useColors } from "../../utils/styles/theme";

/** A horizontal bar filled to `ratio`. The text beside it gives the figure. */
const Meter = ({ ratio, color = "primary" }) => {
	const colors = useColors();
	return (
		<View aria-hidden style={[styles.bar, { backgroundColor: colors.border }]}>
			<View
				style={[
					styles.bar,
					{
						width: `${Math.min(1, ratio) * 100}%`,
						backgroundColor: colors[color],
					},
				]}
			/>
		</View>
	);
};

const styles = StyleSheet.create({
	bar: { height: 6, borderRadius: RADIUS.full },
});

export default Meter;
