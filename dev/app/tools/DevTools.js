import { useState } from "react";
import { StyleSheet } from "react-native";
import IconButton from "../../../src/components/common/IconButton";
import { RADIUS, useStyles } from "../../../src/utils/styles/theme";
import AccountChooserSheet from "./AccountChooserSheet";
import DevMenuSheet from "./DevMenuSheet";
import PushBanner from "./PushBanner";

const DevTools = () => {
	const styles = useStyles(createStyles);
	const [isMenuOpen, setIsMenuOpen] = useState(false);

	return (
		<>
			<IconButton
				icon="construct"
				size={13}
				color="onScrim"
				label="Dev menu"
				hitSlop={{ left: 8 }}
				onPress={() => setIsMenuOpen(true)}
				style={styles.handle}
			/>
			{isMenuOpen && <DevMenuSheet onClose={() => setIsMenuOpen(false)} />}
			<AccountChooserSheet />
			<PushBanner />
		</>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		handle: {
			position: "absolute",
			top: "42%",
			right: 0,
			width: 20,
			height: 56,
			borderTopLeftRadius: RADIUS.sm,
			borderBottomLeftRadius: RADIUS.sm,
			backgroundColor: colors.accent,
		},
	});

export default DevTools;
