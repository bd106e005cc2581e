import { View } from "react-native";
import { SPACING } from "../../utils/styles/theme";

/** A column. `gap` is a key of SPACING; `isFlexible` takes the space left in its parent. */
const Stack = ({ gap, isFlexible = false, style, ...viewProps }) => (
	<View
		style={[{ gap: SPACING[gap] }, isFlexible && { flex: 1 }, style]}
		{...viewProps}
	/>
);

export default Stack;
