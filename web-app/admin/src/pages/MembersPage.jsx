import { useTranslation } from "react-i18next";
import Card from "../components/common/Card.jsx";
import EmptyState from "../components/common/EmptyState.jsx";
import PagedTable from "../components/common/PagedTable.jsx";
import SearchField from "../components/common/SearchField.jsx";
import PageHeader from "../components/layout/PageHeader.jsx";
import MemberLink from "../components/members/MemberLink.jsx";
import MemberStatusBadge from "../components/members/MemberStatusBadge.jsx";
import { useMembers } from "../queries/members.js";
import { formatDay } from "../utils/formatters.js";
import { TEXT_FILTER, useUrlFilters } from "../utils/useUrlFilters.js";

const MembersPage = () => {
	const { t } = useTranslation();
	const [{ search }, changeFilters] = useUrlFilters({ search: TEXT_FILTER });
	const membersQuery = useMembers(search);

	const columns = [
		{
			header: t("members.name"),
			className: "wrapping",
			renderCell: (member) => (
				<MemberLink userId={member.id} name={member.displayName} />
			),
		},
		{ header: t("members.code"), renderCell: (member) => member.memberCode },
		{
			header: t("members.role"),
			renderCell: (member) => t(`roles.${member.role}`),
		},
		{
			header: t("members.noShowCount"),
			renderCell: (member) => member.noShowCount,
		},
		{
			header: t("members.joinedAt"),
			renderCell: (member) => formatDay(member.createdAt),
		},
		{
			header: t("common.status"),
			renderCell: (member) => <MemberStatusBadge member={member} />,
		},
	];

	return (
		<>
			<PageHeader
				title={t("sections.members")}
				description={t("members.description")}
			/>
			<Card>
				<SearchField
					label={t("members.search")}
					value={search}
					onChange={(text) => changeFilters({ search: text })}
				/>
				<PagedTable
					label={t("sections.members")}
					query={membersQuery}
					columns={columns}
					empty={
						<EmptyState
							illustration="magnifier"
							title={t("members.noMatchTitle")}
							message={t("members.noMatchMessage")}
						/>
					}
				/>
			</Card>
		</>
	);
};

export default MembersPage;
