import { View } from "react-native";
import { useColors } from "../../utils/styles/theme";

const Divider = () => (
	<View style={{ height: 1, backgroundColor: useColors().border }} />
);

export default Divider;
