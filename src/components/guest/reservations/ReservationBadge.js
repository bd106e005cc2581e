import { useTranslation } from "react-i18next";
import { PHASE_APPEARANCES } from "../../../utils/reservationPhase";
import Badge from "../../common/Badge";

const ReservationBadge = ({ phase }) => {
	const { t } = useTranslation();
	return (
		<Badge
			label={t(`reservationPhases.${phase}.label`)}
			tone={PHASE_APPEARANCES[phase].tone}
		/>
	);
};

export default ReservationBadge;
