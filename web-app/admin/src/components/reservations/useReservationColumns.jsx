import { toSeoulTime } from "@hanjari/functions/domain/seoulTime";
import { useTranslation } from "react-i18next";
import { formatDayAndTime } from "../../utils/formatters.js";
import BarLink from "../bars/BarLink.jsx";
import MemberLink from "../members/MemberLink.jsx";
import ReservationStatusBadge from "./ReservationStatusBadge.jsx";

/** Returns the Table columns that a list of reservations chooses from. */
export const useReservationColumns = () => {
	const { t } = useTranslation();
	return {
		time: {
			header: t("reservations.time"),
			renderCell: ({ startAt }) => <strong>{toSeoulTime(startAt)}</strong>,
		},
		dayAndTime: {
			header: t("reservations.time"),
			renderCell: ({ startAt }) => formatDayAndTime(startAt),
		},
		bar: {
			header: t("common.bar"),
			className: "wrapping",
			renderCell: ({ barId, barName }) => (
				<BarLink barId={barId} name={barName} />
			),
		},
		guest: {
			header: t("common.guest"),
			renderCell: ({ userId, guestName }) => (
				<MemberLink userId={userId} name={guestName} />
			),
		},
		partySize: {
			header: t("reservations.party"),
			renderCell: ({ partySize }) =>
				t("reservations.partySize", { count: partySize }),
		},
		status: {
			header: t("common.status"),
			renderCell: (reservation) => (
				<ReservationStatusBadge reservation={reservation} />
			),
		},
	};
};
