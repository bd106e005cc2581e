import { ReservationStatus } from "@hanjari/functions/domain/enums";
import { getAnswerDeadline } from "@hanjari/functions/domain/ownerQueues";
import { useTranslation } from "react-i18next";
import {
	useAcceptCancellation,
	useConfirmReservation,
} from "../../queries/barReservations";
import { formatTime } from "../../utils/formatters";
import { showSuccessToast } from "../../utils/toast";
import Caption from "../common/Caption";
import Countdown from "../common/Countdown";
import Row from "../common/Row";
import Stack from "../common/Stack";
import ActionRow from "./ActionRow";
import GuestCard from "./GuestCard";

/** A request for a reservation, or for its cancellation. */
const RequestCard = ({ reservation, onReject }) => {
	const { t } = useTranslation();
	const { id, status, guestName } = reservation;
	const onSuccess = () =>
		showSuccessToast(t(`owner.requests.accepted.${status}`, { guestName }));
	const confirmation = useConfirmReservation({ onSuccess });
	const cancellation = useAcceptCancellation({ onSuccess });
	const deadline = getAnswerDeadline(reservation);

	return (
		<GuestCard reservation={reservation}>
			<Row gap="sm">
				<Stack isFlexible>
					<Caption>
						{t(`owner.requests.deadline.${status}`, {
							time: formatTime(deadline),
						})}
					</Caption>
				</Stack>
				<Countdown deadline={deadline} urgentColor="error" />
			</Row>
			<ActionRow
				label={t(`owner.requests.accept.${status}`)}
				mutation={
					status === ReservationStatus.REQUESTED ? confirmation : cancellation
				}
				variables={{ reservationId: id }}
				secondaryLabel={t("owner.requests.reject")}
				onSecondaryPress={() => onReject(reservation)}
			/>
		</GuestCard>
	);
};

export default RequestCard;
