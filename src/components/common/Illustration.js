import { Image } from "react-native";
import { ILLUSTRATIONS } from "../../utils/illustrations";

const Illustration = ({ name, size }) => (
	<Image
		source={ILLUSTRATIONS[name]}
		style={{ width: size, height: size }}
		aria-hidden
	/>
);

export default Illustration;
