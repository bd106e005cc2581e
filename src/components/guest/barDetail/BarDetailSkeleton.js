import { range } from "es-toolkit";
import { StyleSheet } from "react-native";
import { MIN_TARGET_SIZE, RADIUS } from "../../../utils/styles/theme";
import Row from "../../common/Row";
import ScrollContent from "../../common/ScrollContent";
import Skeleton from "../../common/Skeleton";
import SkeletonGroup from "../../common/SkeletonGroup";

const BarDetailSkeleton = () => (
	<SkeletonGroup Container={ScrollContent}>
		<Skeleton height={150} borderRadius={RADIUS.md} />
		<Skeleton width="45%" height={14} />
		<Skeleton width="60%" height={28} />
		<Skeleton width="50%" />
		<Skeleton height={60} borderRadius={RADIUS.md} />
		{range(3).map((rowIndex) => (
			<Row key={rowIndex} gap="sm">
				{range(4).map((columnIndex) => (
					<Skeleton
						key={columnIndex}
						height={MIN_TARGET_SIZE}
						style={styles.slot}
					/>
				))}
			</Row>
		))}
	</SkeletonGroup>
);

const styles = StyleSheet.create({
	slot: { flex: 1 },
});

export default BarDetailSkeleton;
