import { ScrollView } from "react-native";
import { SCROLL_CONTENT_STYLE } from "../../utils/styles/theme";

const ScrollContent = ({ contentContainerStyle, ...scrollViewProps }) => (
	<ScrollView
		keyboardShouldPersistTaps="handled"
		contentContainerStyle={[SCROLL_CONTENT_STYLE, contentContainerStyle]}
		{...scrollViewProps}
	/>
);

export default ScrollContent;
