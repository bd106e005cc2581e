import { useTranslation } from "react-i18next";
import { formatKrw, formatPoints } from "../../../utils/formatters";
import ValueRow from "../../common/ValueRow";

const FIELDS = [
	{
		name: "cardChargedKrw",
		labelKey: "receipt.cardCharged",
		formatAmount: formatKrw,
	},
	{
		name: "pointsUsed",
		labelKey: "receipt.pointsUsed",
		formatAmount: formatPoints,
	},
	{
		name: "pointsEarned",
		labelKey: "receipt.pointsEarned",
		formatAmount: formatPoints,
	},
	{
		name: "refundedKrw",
		labelKey: "receipt.refunded",
		formatAmount: formatKrw,
	},
];

/** The amounts above zero in `payment`: an order, or a summary of orders. */
const PaymentBreakdown = ({ payment }) => {
	const { t } = useTranslation();
	return FIELDS.filter(({ name }) => payment[name] > 0).map(
		({ name, labelKey, formatAmount }) => (
			<ValueRow
				key={name}
				variant="small"
				label={t(labelKey)}
				value={formatAmount(payment[name])}
			/>
		),
	);
};

export default PaymentBreakdown;
