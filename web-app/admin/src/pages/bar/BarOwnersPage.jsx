import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IoPersonAddOutline } from "react-icons/io5";
import { useOutletContext } from "react-router";
import AssignOwnerDialog from "../../components/bars/AssignOwnerDialog.jsx";
import Button from "../../components/common/Button.jsx";
import Card from "../../components/common/Card.jsx";
import ConfirmButton from "../../components/common/ConfirmButton.jsx";
import EmptyState from "../../components/common/EmptyState.jsx";
import QueryContent from "../../components/common/QueryContent.jsx";
import Table from "../../components/common/Table.jsx";
import MemberLink from "../../components/members/MemberLink.jsx";
import { useBarOwners, useRevokeOwner } from "../../queries/members.js";

const BarOwnersPage = () => {
	const { t } = useTranslation();
	const { id: barId } = useOutletContext();
	const ownersQuery = useBarOwners(barId);
	const revokeOwner = useRevokeOwner();
	const [isAssigning, setIsAssigning] = useState(false);

	const columns = [
		{
			header: t("members.name"),
			renderCell: (owner) => (
				<MemberLink userId={owner.id} name={owner.displayName} />
			),
		},
		{ header: t("members.code"), renderCell: (owner) => owner.memberCode },
	];

	const renderActions = (owner) => (
		<ConfirmButton
			label={t("owners.revoke")}
			title={t("owners.revokeTitle", { name: owner.displayName })}
			message={t("owners.revokeMessage")}
			successMessage={t("owners.revoked")}
			isDestructive
			mutation={revokeOwner}
			variables={{ barId, userId: owner.id }}
		/>
	);

	return (
		<Card
			title={t("barTabs.owners")}
			description={t("owners.description")}
			actions={
				<Button
					variant="primary"
					icon={IoPersonAddOutline}
					onClick={() => setIsAssigning(true)}
				>
					{t("owners.assign")}
				</Button>
			}
		>
			<QueryContent
				query={ownersQuery}
				empty={
					<EmptyState
						illustration="idCard"
						title={t("owners.emptyTitle")}
						message={t("owners.emptyMessage")}
					/>
				}
			>
				{(owners) => (
					<Table
						label={t("barTabs.owners")}
						columns={columns}
						rows={owners}
						renderActions={renderActions}
					/>
				)}
			</QueryContent>
			{isAssigning && (
				<AssignOwnerDialog
					barId={barId}
					onClose={() => setIsAssigning(false)}
				/>
			)}
		</Card>
	);
};

export default BarOwnersPage;
