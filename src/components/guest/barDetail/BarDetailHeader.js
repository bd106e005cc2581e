import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsOnline } from "../../../queries/connection";
import { SPACING, useStyles } from "../../../utils/styles/theme";
import AppText from "../../common/AppText";
import BackButton from "../../common/BackButton";
import OfflineBanner from "../../common/OfflineBanner";
import Row from "../../common/Row";
import WishlistButton from "../WishlistButton";

export const HEADER_HEIGHT = 56;

/** Floats over the photo, and turns into a solid bar with the name past it. */
const BarDetailHeader = ({ bar, isPhotoHidden }) => {
	const isFocused = useIsFocused();
	const styles = useStyles(createStyles);
	const { top } = useSafeAreaInsets();
	const isOnline = useIsOnline();
	// Under floating buttons, the offline banner would cut across the photo.
	const isSolid = isPhotoHidden || !isOnline;
	const isOverPhoto = !isSolid && bar.photos.length > 0;

	return (
		<View
			style={[styles.overlay, isSolid && styles.solid, { paddingTop: top }]}
		>
			{isFocused && isOverPhoto && <StatusBar style="light" />}
			<Row gap="sm" style={styles.controls}>
				<BackButton isFloating={!isSolid} />
				{isSolid && (
					<AppText variant="subtitle" numberOfLines={1} style={styles.title}>
						{bar.name}
					</AppText>
				)}
				<WishlistButton barId={bar.id} isFloating={!isSolid} />
			</Row>
			<OfflineBanner />
		</View>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		overlay: {
			position: "absolute",
			top: 0,
			left: 0,
			right: 0,
			zIndex: 1,
			pointerEvents: "box-none",
		},
		solid: {
			backgroundColor: colors.surface,
			boxShadow: `0 1px 3px ${colors.shadow}`,
			pointerEvents: "auto",
		},
		controls: {
			height: HEADER_HEIGHT,
			justifyContent: "space-between",
			paddingHorizontal: SPACING.lg,
			pointerEvents: "box-none",
		},
		title: { flexShrink: 1 },
	});

export default BarDetailHeader;
