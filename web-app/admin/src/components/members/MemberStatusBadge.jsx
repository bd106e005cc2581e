import { UserStatus } from "@hanjari/functions/domain/enums";
import { isSuspended } from "@hanjari/functions/domain/suspension";
import { useTranslation } from "react-i18next";
import { useNow } from "../../queries/clock.js";
import Badge from "../common/Badge.jsx";

const MemberStatusBadge = ({ member }) => {
	const { t } = useTranslation();
	const now = useNow();
	if (member.status === UserStatus.WITHDRAWN)
		return <Badge>{t("members.withdrawn")}</Badge>;
	if (isSuspended(member, now))
		return <Badge tone="error">{t("members.suspended")}</Badge>;
	return <Badge tone="success">{t("members.active")}</Badge>;
};

export default MemberStatusBadge;
