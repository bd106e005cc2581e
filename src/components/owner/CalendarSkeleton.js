import { range } from "es-toolkit";
import { useTranslation } from "react-i18next";
import Card from "../common/Card";
import Skeleton from "../common/Skeleton";

const WEEK_COUNT = 5;

const CalendarSkeleton = () => {
	const { t } = useTranslation();
	return (
		<Card accessible role="progressbar" aria-label={t("common.loading")}>
			<Skeleton width="40%" height={24} style={{ alignSelf: "center" }} />
			{range(WEEK_COUNT).map((index) => (
				<Skeleton key={index} height={40} />
			))}
		</Card>
	);
};

export default CalendarSkeleton;
