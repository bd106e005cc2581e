import { ReservationStatus } from "@hanjari/functions/domain/enums";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCloseTableSession } from "../../../queries/tableSessions";
import { formatTime } from "../../../utils/formatters";
import Button from "../../common/Button";
import ConfirmSheet from "../../common/ConfirmSheet";
import Footer from "../../common/Footer";

const CloseTableFooter = ({ reservation }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const [isConfirming, setIsConfirming] = useState(false);
	const closing = useCloseTableSession();
	const isOpen = reservation.status === ReservationStatus.SEATED;

	const closeTable = () =>
		closing.mutate(
			{ reservationId: reservation.id },
			{ onSuccess: () => navigation.goBack() },
		);

	return (
		<Footer>
			<Button
				label={
					isOpen
						? t("owner.table.close")
						: t("owner.table.closedAt", {
								time: formatTime(reservation.endedAt),
							})
				}
				disabled={!isOpen}
				onPress={() => setIsConfirming(true)}
			/>
			{isConfirming && isOpen && !closing.isSuccess && (
				<ConfirmSheet
					title={t("owner.table.closeTitle")}
					message={t("owner.table.closeMessage")}
					confirmLabel={t("owner.table.close")}
					isLoading={closing.isPending}
					onConfirm={closeTable}
					onClose={() => setIsConfirming(false)}
				/>
			)}
		</Footer>
	);
};

export default CloseTableFooter;
