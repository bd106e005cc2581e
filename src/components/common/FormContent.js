import { useState } from "react";
import {
	KeyboardAwareScrollView,
	KeyboardStickyView,
} from "react-native-keyboard-controller";
import { SCROLL_CONTENT_STYLE, SPACING } from "../../utils/styles/theme";
import Footer from "./Footer";
import { useBottomInset } from "./useBottomInset";

/** Scrolling fields and a `footer`; the keyboard covers neither it nor the focused field. */
const FormContent = ({ footer, children }) => {
	const [footerHeight, setFooterHeight] = useState(0);
	const bottomInset = useBottomInset();

	return (
		<>
			<KeyboardAwareScrollView
				bottomOffset={footerHeight + SPACING.xl}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={[SCROLL_CONTENT_STYLE, { gap: SPACING.gutter }]}
			>
				{children}
			</KeyboardAwareScrollView>
			<KeyboardStickyView offset={{ opened: bottomInset }}>
				<Footer
					onLayout={({ nativeEvent }) =>
						setFooterHeight(nativeEvent.layout.height)
					}
				>
					{footer}
				</Footer>
			</KeyboardStickyView>
		</>
	);
};

export default FormContent;
