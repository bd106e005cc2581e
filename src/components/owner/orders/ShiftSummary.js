import {
	countSeatsInUse,
	groupArrivals,
} from "@hanjari/functions/domain/ownerQueues";
import { summarizeSales } from "@hanjari/functions/domain/sales";
import { useTranslation } from "react-i18next";
import {
	useBusinessDate,
	useOwnBar,
} from "../../../context/owner/OwnBarContext";
import { useBarReservations } from "../../../queries/barReservations";
import { useNow } from "../../../queries/clock";
import { useDailySales } from "../../../queries/dailySales";
import { useSeatBlocks } from "../../../queries/seatBlocks";
import { formatKrw } from "../../../utils/formatters";
import Card from "../../common/Card";
import StatRow from "../../common/StatRow";

const UNKNOWN_VALUE = "–";

const ShiftSummary = () => {
	const { t } = useTranslation();
	const bar = useOwnBar();
	const now = useNow();
	const businessDate = useBusinessDate();
	const { data: reservations } = useBarReservations();
	const { data: seatBlocks } = useSeatBlocks();
	const { data: dailySales } = useDailySales(businessDate);

	const stats = [
		{
			label: t("owner.orders.seatsInUse"),
			value:
				reservations && seatBlocks
					? `${countSeatsInUse({ bar, reservations, seatBlocks, now })} / ${bar.seats}`
					: UNKNOWN_VALUE,
		},
		{
			label: t("owner.orders.expected"),
			value: reservations
				? groupArrivals(reservations, businessDate).today.length
				: UNKNOWN_VALUE,
		},
		{
			label: t("owner.orders.salesToday"),
			value: dailySales
				? formatKrw(summarizeSales(dailySales).salesKrw)
				: UNKNOWN_VALUE,
		},
	];

	return (
		<Card>
			<StatRow stats={stats} />
		</Card>
	);
};

export default ShiftSummary;
