import { range } from "es-toolkit";
import { StyleSheet } from "react-native";
import { SPACING } from "../../../utils/styles/theme";
import Card from "../../common/Card";
import Skeleton from "../../common/Skeleton";
import SkeletonGroup from "../../common/SkeletonGroup";

const WEEK_COUNT = 5;

const CalendarSkeleton = () => (
	<SkeletonGroup Container={Card} style={styles.calendar}>
		<Skeleton width="40%" height={24} style={styles.title} />
		{range(WEEK_COUNT).map((index) => (
			<Skeleton key={index} height={40} />
		))}
	</SkeletonGroup>
);

const styles = StyleSheet.create({
	calendar: { marginTop: SPACING.md, borderRadius: 0 },
	title: { alignSelf: "center" },
});

export default CalendarSkeleton;
