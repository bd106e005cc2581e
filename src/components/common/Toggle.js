import { Switch } from "react-native-paper";
import { useColors } from "../../utils/styles/theme";

const Toggle = ({ label, value, ...switchProps }) => (
	<Switch
		accessible
		aria-label={label}
		aria-checked={value}
		value={value}
		color={useColors().primary}
		hitSlop={10}
		{...switchProps}
	/>
);

export default Toggle;
