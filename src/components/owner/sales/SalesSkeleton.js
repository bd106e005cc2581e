import Card from "../../common/Card";
import ScrollContent from "../../common/ScrollContent";
import Skeleton from "../../common/Skeleton";
import SkeletonGroup from "../../common/SkeletonGroup";
import { PLOT_HEIGHT } from "./SalesChart";

const SalesSkeleton = () => (
	<ScrollContent>
		<SkeletonGroup Container={Card}>
			<Skeleton width="35%" height={13} />
			<Skeleton width="55%" height={30} />
			<Skeleton height={PLOT_HEIGHT} />
			<Skeleton height={40} />
			<Skeleton />
			<Skeleton />
		</SkeletonGroup>
	</ScrollContent>
);

export default SalesSkeleton;
