import { isSuspended } from "@hanjari/functions/domain/suspension";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../context/AccountContext";
import { useNow } from "../../queries/clock";
import { formatDayAndTime } from "../../utils/formatters";
import Notice from "../common/Notice";

const SuspensionNotice = () => {
	const { t } = useTranslation();
	const { user } = useAccount();
	const now = useNow();
	if (!isSuspended(user, now)) return null;

	return (
		<Notice
			tone="error"
			icon="lock-closed"
			title={t("suspensionNotice.title", { count: user.noShowCount })}
			message={
				user.suspendedIndefinitely
					? t("suspensionNotice.indefinite")
					: t("suspensionNotice.until", {
							time: formatDayAndTime(user.suspendedUntil),
						})
			}
		/>
	);
};

export default SuspensionNotice;
