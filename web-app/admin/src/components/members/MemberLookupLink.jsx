import { useTranslation } from "react-i18next";
import { useMember } from "../../queries/members.js";
import MemberLink from "./MemberLink.jsx";

/** Links to the member of a record that does not carry their name. */
const MemberLookupLink = ({ userId }) => {
	const { t } = useTranslation();
	const { data: member, isPending } = useMember(userId);
	if (isPending) return <span className="skeleton inline-skeleton" />;

	return (
		<MemberLink
			userId={userId}
			name={member ? member.displayName : t("members.view")}
		/>
	);
};

export default MemberLookupLink;
