import { useTranslation } from "react-i18next";
import {
	formatInstant,
	formatPartySize,
	formatTime,
} from "../../utils/formatters";
import TileHeading from "./TileHeading";

const ReservationHeading = ({ reservation }) => {
	useTranslation();
	const { guestName, startAt, partySize } = reservation;
	return (
		<TileHeading
			tileText={formatTime(startAt)}
			title={guestName}
			subtitle={`${formatInstant(startAt, "day")} · ${formatPartySize(partySize)}`}
		/>
	);
};

export default ReservationHeading;
