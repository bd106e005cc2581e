import { Switch } from "react-native-paper";
import { useColors } from "../../utils/styles/theme";

const Toggle = ({ label, ...switchProps }) => (
	<Switch
		aria-label={label}
		color={useColors().primary}
		hitSlop={10}
		{...switchProps}
	/>
);

export default Toggle;
