import { barSchema } from "@hanjari/functions/domain/bars";
import { listReservationConflicts } from "@hanjari/functions/domain/reservationConflicts";
import { useTranslation } from "react-i18next";
import { useActiveReservations } from "../../queries/reservations.js";
import { formatDayAndTime, formatMemberName } from "../../utils/formatters.js";
import Notice from "../common/Notice.jsx";

const capacitySchema = barSchema.pick(["openingHours", "seats"]);

/** Lists the active reservations that the form's hours, closed dates or seats do not cover. */
const ConflictNotice = ({ barId, values }) => {
	const { t } = useTranslation();
	const { data: reservations, error } = useActiveReservations(barId);
	if (!reservations)
		return (
			error && <Notice tone="warning">{t("conflicts.checkFailed")}</Notice>
		);

	const conflicts = capacitySchema.isValidSync(values)
		? listReservationConflicts(values, reservations)
		: [];
	if (conflicts.length === 0) return null;

	return (
		<details className="conflicts" data-tone="warning" open>
			<summary aria-live="polite">
				{t("conflicts.summary", { count: conflicts.length })}
			</summary>
			<ul aria-label={t("conflicts.listLabel")}>
				{conflicts.map(
					({ id, startAt, guestName, partySize, conflictReason }) => (
						<li key={id}>
							{[
								formatDayAndTime(startAt),
								formatMemberName(guestName),
								t("reservations.partySize", { count: partySize }),
								t(`conflicts.reasons.${conflictReason}`),
							].join(" · ")}
						</li>
					),
				)}
			</ul>
		</details>
	);
};

export default ConflictNotice;
