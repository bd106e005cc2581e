import { range } from "es-toolkit";
import { RADIUS } from "../../../utils/styles/theme";
import Card from "../../common/Card";
import Row from "../../common/Row";
import Skeleton from "../../common/Skeleton";
import DetailSkeletonFrame from "../DetailSkeletonFrame";

const ReservationDetailSkeleton = () => (
	<DetailSkeletonFrame>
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
	</DetailSkeletonFrame>
);

export default ReservationDetailSkeleton;
