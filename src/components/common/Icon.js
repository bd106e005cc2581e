import Ionicons from "@expo/vector-icons/Ionicons";
import { useColors } from "../../utils/styles/theme";

const Icon = ({ name, size = 20, color = "onSurface", style }) => {
	const colors = useColors();
	return (
		<Ionicons
			name={name}
			size={size}
			color={colors[color]}
			style={style}
			aria-hidden
		/>
	);
};

export default Icon;
