import { range } from "es-toolkit";
import { useTranslation } from "react-i18next";

const ROW_COUNT = 5;
const COLUMN_COUNT = 4;

const TableSkeleton = () => {
	const { t } = useTranslation();
	return (
		<div
			className="table-skeleton"
			role="status"
			aria-label={t("common.loading")}
		>
			{range(ROW_COUNT * COLUMN_COUNT).map((index) => (
				<span key={index} className="skeleton" />
			))}
		</div>
	);
};

export default TableSkeleton;
