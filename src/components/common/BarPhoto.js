import { getPhotoUrl, PhotoSize } from "@hanjari/functions/domain/photos";
import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../context/ServicesContext";
import { RADIUS, useStyles } from "../../utils/styles/theme";
import Illustration from "./Illustration";

const FULL_PLACEHOLDER_SIZE = 88;

/**
 * With `size`, a square thumbnail; without it, the full photo, sized by `style`.
 * The placeholder shows while the photo loads, if it fails, or if `photoId` is null.
 */
const BarPhoto = ({ photoId, size, style }) => {
	const { functionsUrl } = useServices();
	const styles = useStyles(createStyles);
	const thumbnailStyle = size && {
		width: size,
		height: size,
		borderRadius: RADIUS.sm,
	};

	return (
		<View style={[styles.frame, thumbnailStyle, style]} aria-hidden>
			<Illustration
				name="whisky"
				size={size ? size / 2 : FULL_PLACEHOLDER_SIZE}
			/>
			{Boolean(photoId) && (
				<Image
					source={getPhotoUrl(
						functionsUrl,
						photoId,
						size ? PhotoSize.THUMBNAIL : PhotoSize.FULL,
					)}
					recyclingKey={photoId}
					transition={150}
					style={StyleSheet.absoluteFill}
				/>
			)}
		</View>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		frame: {
			alignItems: "center",
			justifyContent: "center",
			overflow: "hidden",
			backgroundColor: colors.primaryContainer,
		},
	});

export default BarPhoto;
