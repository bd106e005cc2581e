import { clamp } from "es-toolkit";
import { LinearGradient } from "expo-linear-gradient";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
	RADIUS,
	SPACING,
	useColors,
	useStyles,
} from "../../../utils/styles/theme";
import AppText from "../../common/AppText";
import BarPhoto from "../../common/BarPhoto";
import { useBarPhotoSize } from "./useBarPhotoSize";

const BarPhotoPager = ({ photoIds }) => {
	const { t } = useTranslation();
	const colors = useColors();
	const styles = useStyles(createStyles);
	const { top } = useSafeAreaInsets();
	const photoSize = useBarPhotoSize();
	const [pageIndex, setPageIndex] = useState(0);

	const photoCount = photoIds.length;
	if (photoCount === 0) return <BarPhoto photoId={null} style={photoSize} />;

	const position = clamp(pageIndex + 1, 1, photoCount);
	return (
		<View style={photoSize}>
			<FlatList
				testID="photo-pager"
				horizontal
				pagingEnabled
				showsHorizontalScrollIndicator={false}
				data={photoIds}
				keyExtractor={(photoId) => photoId}
				renderItem={({ item }) => <BarPhoto photoId={item} style={photoSize} />}
				initialNumToRender={2}
				windowSize={3}
				onScroll={({ nativeEvent }) =>
					setPageIndex(
						Math.round(nativeEvent.contentOffset.x / photoSize.width),
					)
				}
			/>
			{/* Keeps the light status bar legible on a bright photo. */}
			<LinearGradient
				colors={[colors.scrim, colors.transparent]}
				style={[styles.statusBarScrim, { height: top + SPACING.xl }]}
			/>
			<View
				accessible
				aria-label={t("barDetail.photoPosition", { position, photoCount })}
				style={styles.counter}
			>
				<AppText variant="smallStrong" color="onScrim">
					{`${position} / ${photoCount}`}
				</AppText>
			</View>
		</View>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		statusBarScrim: {
			position: "absolute",
			top: 0,
			left: 0,
			right: 0,
			pointerEvents: "none",
		},
		counter: {
			position: "absolute",
			right: SPACING.gutter,
			bottom: RADIUS.lg + SPACING.md,
			paddingHorizontal: SPACING.sm,
			paddingVertical: 3,
			borderRadius: RADIUS.full,
			backgroundColor: colors.scrim,
		},
	});

export default BarPhotoPager;
