import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useOwnReview } from "../../../queries/reviews";
import {
	isAwaitingCheckIn,
	ReservationPhase,
} from "../../../utils/reservationPhase";
import Button from "../../common/Button";
import WriteReviewButton from "../reviews/WriteReviewButton";
import CancellationButton from "./CancellationButton";
import CheckInButton from "./CheckInButton";

const BookAgainButton = ({ reservation: { barId, partySize }, variant }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<Button
			label={t("reservationDetail.bookAgain")}
			variant={variant}
			onPress={() => navigation.navigate("BarDetail", { barId, partySize })}
		/>
	);
};

const CompletedVisitActions = ({ reservation }) => {
	const { data: review } = useOwnReview(reservation.id);
	if (review !== null) return <BookAgainButton reservation={reservation} />;

	return (
		<>
			<WriteReviewButton reservationId={reservation.id} />
			<BookAgainButton reservation={reservation} variant="text" />
		</>
	);
};

/** The buttons of Reservation detail, for every phase but OVERDUE. */
const ReservationActions = ({
	reservation,
	bar,
	phase,
	now,
	checkInFailure,
}) => {
	const { t } = useTranslation();
	const navigation = useNavigation();

	if (isAwaitingCheckIn(phase)) {
		return (
			<>
				<CheckInButton
					reservation={reservation}
					bar={bar}
					failure={checkInFailure}
					now={now}
				/>
				{phase === ReservationPhase.CONFIRMED && (
					<CancellationButton
						reservation={reservation}
						now={now}
						variant="text"
					/>
				)}
			</>
		);
	}
	switch (phase) {
		case ReservationPhase.REQUESTED:
			return (
				<CancellationButton
					reservation={reservation}
					now={now}
					variant="neutral"
				/>
			);
		case ReservationPhase.CHECKED_IN:
			return <Button label={t("reservationDetail.awaitingIdCheck")} disabled />;
		case ReservationPhase.SEATED:
			return (
				<Button
					label={t("reservationDetail.goToTable")}
					icon="restaurant"
					onPress={() =>
						navigation.navigate("TableSession", {
							reservationId: reservation.id,
						})
					}
				/>
			);
		case ReservationPhase.COMPLETED:
			return <CompletedVisitActions reservation={reservation} />;
		case ReservationPhase.NO_SHOW:
			return (
				<>
					<BookAgainButton reservation={reservation} />
					<Button
						label={t("reservationDetail.contactUs")}
						variant="text"
						onPress={() =>
							navigation.navigate("ContactUs", { tab: "inquiries" })
						}
					/>
				</>
			);
		default:
			return <BookAgainButton reservation={reservation} />;
	}
};

export default ReservationActions;
