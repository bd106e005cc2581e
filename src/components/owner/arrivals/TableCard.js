import { calculatePaidTotalKrw } from "@hanjari/functions/domain/orders";
import { isAwaitingService } from "@hanjari/functions/domain/ownerQueues";
import { MINUTE_MS } from "@hanjari/functions/domain/seoulTime";
import { useTranslation } from "react-i18next";
import { useOrdersOfTable } from "../../../queries/barOrders";
import { useNow } from "../../../queries/clock";
import { formatKrw, formatPartySize } from "../../../utils/formatters";
import AppText from "../../common/AppText";
import Badge from "../../common/Badge";
import Caption from "../../common/Caption";
import Card from "../../common/Card";
import Icon from "../../common/Icon";
import Row from "../../common/Row";
import Skeleton from "../../common/Skeleton";
import MoodPreferenceBadge from "../MoodPreferenceBadge";
import SeatHeading from "../SeatHeading";

const SeatingCaption = ({ reservation: { partySize, seatedAt, endedAt } }) => {
	const { t } = useTranslation();
	const now = useNow();
	const elapsedMinutes = Math.max(
		0,
		Math.floor(((endedAt ?? now) - seatedAt) / MINUTE_MS),
	);
	const duration = t(
		elapsedMinutes < 60
			? "owner.table.seatedMinutes"
			: "owner.table.seatedHours",
		{
			hourCount: Math.floor(elapsedMinutes / 60),
			minuteCount: elapsedMinutes % 60,
		},
	);

	return <Caption>{`${formatPartySize(partySize)} · ${duration}`}</Caption>;
};

const TableCard = ({ reservation, onPress }) => {
	const { t } = useTranslation();
	const { data: orders } = useOrdersOfTable(reservation.id);
	const unservedCount = orders?.filter(isAwaitingService).length;

	return (
		<Card onPress={onPress}>
			<SeatHeading
				seatLabel={reservation.seatLabel}
				title={reservation.guestName ?? t("common.formerMember")}
				trailing={
					onPress && <Icon name="chevron-forward" size={18} color="outline" />
				}
			>
				<SeatingCaption reservation={reservation} />
			</SeatHeading>
			<Row gap="sm">
				<Row gap="xs" isWrapping isFlexible>
					{orders && (
						<Badge
							label={t("owner.orderCount", { count: orders.length })}
							tone="primary"
						/>
					)}
					{unservedCount > 0 && (
						<Badge
							label={t("owner.table.unserved", { unservedCount })}
							tone="warning"
						/>
					)}
					<MoodPreferenceBadge reservation={reservation} />
				</Row>
				{orders ? (
					<AppText variant="title">
						{formatKrw(calculatePaidTotalKrw(orders))}
					</AppText>
				) : (
					<Skeleton width={72} height={25} />
				)}
			</Row>
		</Card>
	);
};

export default TableCard;
