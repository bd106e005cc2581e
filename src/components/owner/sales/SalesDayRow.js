import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { formatDate, formatKrw } from "../../../utils/formatters";
import AppText from "../../common/AppText";
import Icon from "../../common/Icon";
import ListRow from "../../common/ListRow";
import Row from "../../common/Row";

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
			trailing={
				<Row gap="md">
					<AppText variant="bodyStrong">{formatKrw(salesKrw)}</AppText>
					<Icon name="chevron-forward" size={18} color="outline" />
				</Row>
			}
			onPress={onPress}
		/>
	);
};

export default SalesDayRow;
