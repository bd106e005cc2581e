import { range } from "es-toolkit";
import Card from "../../common/Card";
import Skeleton from "../../common/Skeleton";
import SkeletonGroup from "../../common/SkeletonGroup";

const WEEK_COUNT = 5;

const CalendarSkeleton = () => (
	<SkeletonGroup Container={Card}>
		<Skeleton width="40%" height={24} style={{ alignSelf: "center" }} />
		{range(WEEK_COUNT).map((index) => (
			<Skeleton key={index} height={40} />
		))}
	</SkeletonGroup>
);

export default CalendarSkeleton;
