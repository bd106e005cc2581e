import { range } from "es-toolkit";
import { StyleSheet } from "react-native";
import { SPACING } from "../../utils/styles/theme";
import Card from "./Card";
import Row from "./Row";
import Skeleton from "./Skeleton";
import SkeletonGroup from "./SkeletonGroup";
import Stack from "./Stack";

const ListSkeleton = ({ rowCount = 4, thumbnailSize }) => (
	<SkeletonGroup
		gap="md"

		style={styles.list}
	>
		{range(rowCount).map((index) => (
			<Card key={index}>
				<Row gap="md">
					{Boolean(thumbnailSize) && (
						<Skeleton width={thumbnailSize} height={thumbnailSize} />
					)}
					<Stack gap="sm" isFlexible>
						<Skeleton width="55%" height={18} />
						<Skeleton width="85%" height={13} />
						<Skeleton width="35%" height={13} />
					</Stack>
				</Row>
			</Card>
		))}
	</SkeletonGroup>
);

const styles = StyleSheet.create({
	list: {
		flexShrink: 1,
		overflow: "hidden",
		paddingHorizontal: SPACING.gutter,
		paddingVertical: SPACING.md,
	},
});

export default ListSkeleton;
