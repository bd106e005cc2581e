import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSetClosedDate } from "../../../queries/barSettings";
import { formatDate } from "../../../utils/formatters";
import Button from "../../common/Button";
import ConfirmSheet from "../../common/ConfirmSheet";
import Footer from "../../common/Footer";
import ReservationHeading from "../ReservationHeading";

const getLabelKey = (isClosed, isWeeklyDayOff) => {
	if (isClosed) return "owner.closedDates.reopen";
	return isWeeklyDayOff
		? "owner.closedDates.weeklyDayOff"
		: "owner.closedDates.close";
};

/** Closes or reopens `date`. It asks first when `reservations` stand on that date. */
const ClosedDateFooter = ({ date, isClosed, isWeeklyDayOff, reservations }) => {
	const { t } = useTranslation();
	const [isConfirming, setIsConfirming] = useState(false);
	const update = useSetClosedDate();
	const shouldConfirm = !isClosed && reservations.length > 0;

	const closeSheet = () => setIsConfirming(false);
	const saveClosure = (shouldClose) =>
		update.mutate({ date, isClosed: shouldClose }, { onSuccess: closeSheet });

	return (
		<Footer>
			<Button
				label={t(getLabelKey(isClosed, isWeeklyDayOff), {
					date: formatDate(date),
				})}
				variant={isClosed ? "secondary" : "primary"}
				disabled={isWeeklyDayOff && !isClosed}
				isLoading={update.isPending}
				onPress={() =>
					shouldConfirm ? setIsConfirming(true) : saveClosure(!isClosed)
				}
			/>
			{isConfirming && (
				<ConfirmSheet
					title={t("owner.closedDates.standingTitle", {
						count: reservations.length,
					})}
					message={t("owner.closedDates.standingMessage")}
					confirmLabel={t("owner.closedDates.closeAnyway")}
					isLoading={update.isPending}
					onConfirm={() => saveClosure(true)}
					onClose={closeSheet}
				>
					{reservations.map((reservation) => (
						<ReservationHeading
							key={reservation.id}
							reservation={reservation}
						/>
					))}
				</ConfirmSheet>
			)}
		</Footer>
	);
};

export default ClosedDateFooter;
