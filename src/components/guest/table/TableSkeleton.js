import { range } from "es-toolkit";
import { StyleSheet } from "react-native";
import { RADIUS, SPACING } from "../../../utils/styles/theme";
import ListSkeleton from "../../common/ListSkeleton";
import Row from "../../common/Row";
import Skeleton from "../../common/Skeleton";
import Stack from "../../common/Stack";

const TableSkeleton = () => (
	<>
		<Stack gap="md" style={styles.header}>
			<Row gap="sm">
				{range(3).map((index) => (
					<Stack key={index} isFlexible>
						<Skeleton height={68} borderRadius={RADIUS.md} />
					</Stack>
				))}
			</Row>
			<Skeleton height={56} borderRadius={RADIUS.md} />
		</Stack>
		<ListSkeleton thumbnailSize={52} />
	</>
);

const styles = StyleSheet.create({
	header: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md },
});

export default TableSkeleton;
