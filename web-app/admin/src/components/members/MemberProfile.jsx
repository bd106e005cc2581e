import { UserStatus } from "@hanjari/functions/domain/enums";
import { formatNumber } from "@hanjari/functions/domain/numberText";
import { isSuspended } from "@hanjari/functions/domain/suspension";
import { useTranslation } from "react-i18next";
import { useNow } from "../../queries/clock.js";
import { useLiftSuspension } from "../../queries/members.js";
import {
	formatDay,
	formatDayAndTime,
	formatMemberName,
} from "../../utils/formatters.js";
import BarLink from "../bars/BarLink.jsx";
import Card from "../common/Card.jsx";
import ConfirmButton from "../common/ConfirmButton.jsx";
import FactList from "../common/FactList.jsx";
import Notice from "../common/Notice.jsx";
import PageHeader from "../layout/PageHeader.jsx";
import MemberStatusBadge from "./MemberStatusBadge.jsx";

const MemberProfile = ({ member }) => {
	const { t } = useTranslation();
	const now = useNow();
	const liftSuspension = useLiftSuspension();
	const hasSuspension =
		member.status === UserStatus.ACTIVE && isSuspended(member, now);
	const roleName = t(`roles.${member.role}`);

	const facts = [
		{ label: t("members.code"), value: member.memberCode },
		{
			label: t("members.role"),
			value: member.barId ? (
				<BarLink barId={member.barId} name={roleName} />
			) : (
				roleName
			),
		},
		{ label: t("members.provider"), value: t(`providers.${member.provider}`) },
		{ label: t("members.points"), value: formatNumber(member.pointsBalance) },
		{ label: t("members.noShowCount"), value: member.noShowCount },
		{ label: t("members.joinedAt"), value: formatDay(member.createdAt) },
	];

	return (
		<>
			<PageHeader
				title={formatMemberName(member.displayName)}
				badges={<MemberStatusBadge member={member} />}
				parentSection="members"
			>
				{hasSuspension && (
					<ConfirmButton
						variant="primary"
						label={t("members.lift")}
						title={t("members.liftTitle")}
						message={t("members.liftMessage")}
						successMessage={t("members.lifted")}
						mutation={liftSuspension}
						variables={{ userId: member.id }}
					/>
				)}
			</PageHeader>
			{hasSuspension && (
				<Notice tone="warning">
					{member.suspendedIndefinitely
						? t("members.suspendedIndefinitely")
						: t("members.suspendedUntil", {
								time: formatDayAndTime(member.suspendedUntil),
							})}
				</Notice>
			)}
			<Card>
				<FactList facts={facts} />
			</Card>
		</>
	);
};

export default MemberProfile;
