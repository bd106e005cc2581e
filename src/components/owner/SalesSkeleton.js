import { useTranslation } from "react-i18next";
import Card from "../common/Card";
import ScrollContent from "../common/ScrollContent";
import Skeleton from "../common/Skeleton";
import { PLOT_HEIGHT } from "./SalesChart";

const SalesSkeleton = () => {
	const { t } = useTranslation();
	return (
		<ScrollContent>
			<Card accessible role="progressbar" aria-label={t("common.loading")}>
				<Skeleton width="35%" height={13} />
				<Skeleton width="55%" height={30} />
				<Skeleton height={PLOT_HEIGHT} />
				<Skeleton height={40} />
				<Skeleton />
				<Skeleton />
			</Card>
		</ScrollContent>
	);
};

export default SalesSkeleton;
