import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { formatDate, formatKrw } from "../../utils/formatters";
import ListRow from "../common/ListRow";

const SalesDayRow = ({ day, onPress }) => {
	const { t } = useTranslation();
	const { businessDate, salesKrw, orderCount, refundCount, noShowCount } = day;
	const details = compact([
		t("owner.orderCount", { count: orderCount }),
		refundCount > 0 && t("owner.sales.refundCount", { count: refundCount }),
		noShowCount > 0 && t("owner.sales.noShowCount", { count: noShowCount }),
	]);

	return (
		<ListRow
			title={formatDate(businessDate)}
			subtitle={details.join(" · ")}
			value={formatKrw(salesKrw)}
			onPress={onPress}
		/>
	);
};

export default SalesDayRow;
