import { range } from "es-toolkit";
import { StyleSheet } from "react-native";
import { RADIUS, SPACING } from "../../../utils/styles/theme";
import Row from "../../common/Row";
import Skeleton from "../../common/Skeleton";
import SkeletonGroup from "../../common/SkeletonGroup";
import Stack from "../../common/Stack";

const ROW_COUNT = 6;

const StationListSkeleton = () => (
	<SkeletonGroup
		gap="xl"

		style={styles.list}
	>
		{range(ROW_COUNT).map((index) => (
			<Row key={index}>
				<Stack gap="sm" isFlexible>
					<Skeleton width="30%" />
					<Skeleton width="45%" height={12} />
				</Stack>
				<Skeleton width={22} height={22} borderRadius={RADIUS.full} />
			</Row>
		))}
	</SkeletonGroup>
);

const styles = StyleSheet.create({
	list: { padding: SPACING.gutter },
});

export default StationListSkeleton;
