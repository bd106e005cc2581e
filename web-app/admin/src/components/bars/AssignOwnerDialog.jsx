import { memberCodeSchema } from "@hanjari/functions/domain/memberCodes";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { useAssignOwner } from "../../queries/members.js";
import FormDialog from "../form/FormDialog.jsx";
import FormField from "../form/FormField.jsx";

const schema = object({ memberCode: memberCodeSchema });

const AssignOwnerDialog = ({ barId, onClose }) => {
	const { t } = useTranslation();
	const assignOwner = useAssignOwner();
	return (
		<FormDialog
			title={t("owners.assign")}
			schema={schema}
			initialValues={{ memberCode: "" }}
			mutation={assignOwner}
			toPayload={({ memberCode }) => ({ barId, memberCode })}
			submitLabel={t("owners.confirmAssign")}
			successMessage={t("owners.assigned")}
			onClose={onClose}
		>
			<FormField
				name="memberCode"
				label={t("members.code")}
				hint={t("owners.codeHint")}
				spellCheck={false}
			/>
		</FormDialog>
	);
};

export default AssignOwnerDialog;
