import { summarizeOrders } from "@hanjari/functions/domain/receipt";
import { useTranslation } from "react-i18next";
import {
	formatDayAndTime,
	formatKrw,
	formatSeat,
} from "../../../utils/formatters";
import AppText from "../../common/AppText";
import Caption from "../../common/Caption";
import Card from "../../common/Card";
import Divider from "../../common/Divider";
import Illustration from "../../common/Illustration";
import Row from "../../common/Row";
import Stack from "../../common/Stack";
import ValueRow from "../../common/ValueRow";
import PaymentBreakdown from "./PaymentBreakdown";

const ReceiptSummaryCard = ({ session, orders }) => {
	const { t } = useTranslation();
	const summary = summarizeOrders(orders);
	return (
		<Card>
			<Row gap="md">
				<Illustration name="receipt" size={44} />
				<Stack isFlexible accessible>
					<AppText variant="title">{session.barName}</AppText>
					<Caption>
						{t("receipt.visit", {
							time: formatDayAndTime(session.openedAt),
							seat: formatSeat(session.seatLabel),
						})}
					</Caption>
				</Stack>
			</Row>
			<Divider />
			<Stack gap="xs" testID="receipt-totals">
				<ValueRow
					label={t("receipt.totalPaid")}
					value={formatKrw(summary.totalKrw)}
					variant="total"
				/>
				<PaymentBreakdown payment={summary} />
			</Stack>
		</Card>
	);
};

export default ReceiptSummaryCard;
