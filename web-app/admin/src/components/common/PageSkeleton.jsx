import Card from "./Card.jsx";
import TableSkeleton from "./TableSkeleton.jsx";

const PageSkeleton = () => (
	<>
		<span className="skeleton title-skeleton" />
		<Card>
			<TableSkeleton />
		</Card>
	</>
);

export default PageSkeleton;
