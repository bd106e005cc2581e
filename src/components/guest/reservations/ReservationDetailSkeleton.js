import { range } from "es-toolkit";
import { RADIUS } from "../../../utils/styles/theme";
import Card from "../../common/Card";
import Row from "../../common/Row";
import ScrollContent from "../../common/ScrollContent";
import Skeleton from "../../common/Skeleton";
import SkeletonGroup from "../../common/SkeletonGroup";

const ReservationDetailSkeleton = () => (
	<SkeletonGroup Container={ScrollContent}>
		<Skeleton height={204} borderRadius={RADIUS.md} />
		<Skeleton height={68} borderRadius={RADIUS.md} />
		<Card>
			{range(5).map((index) => (
				<Row key={index} gap="md">
					<Skeleton width={24} height={24} borderRadius={RADIUS.full} />
					<Skeleton width="45%" />
				</Row>
			))}
		</Card>
	</SkeletonGroup>
);

export default ReservationDetailSkeleton;
