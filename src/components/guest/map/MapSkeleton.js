import { StyleSheet, View } from "react-native";
import { RADIUS, useStyles } from "../../../utils/styles/theme";
import Skeleton from "../../common/Skeleton";
import SkeletonGroup from "../../common/SkeletonGroup";

const PIN_SIZE = 36;
const PIN_OFFSETS = [
	{ left: "42%", top: "16%" },
	{ left: "68%", top: "32%" },
	{ left: "16%", top: "38%" },
	{ left: "46%", top: "46%" },
	{ left: "26%", top: "66%" },
	{ left: "62%", top: "70%" },
];

const MapSkeleton = () => {
	const styles = useStyles(createStyles);
	return (
		<SkeletonGroup style={styles.map}>
			<View style={styles.searchArea}>
				{PIN_OFFSETS.map((offset) => (
					<Skeleton
						key={offset.top}
						width={PIN_SIZE}
						height={PIN_SIZE}
						borderRadius={RADIUS.full}
						style={[styles.pin, offset]}
					/>
				))}
			</View>
		</SkeletonGroup>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		map: {
			flex: 1,
			alignItems: "center",
			justifyContent: "center",
			backgroundColor: colors.background,
		},
		searchArea: {
			width: "94%",
			aspectRatio: 1,
			borderWidth: 1.5,
			borderRadius: RADIUS.full,
			borderColor: colors.border,
		},
		pin: { position: "absolute" },
	});

export default MapSkeleton;
