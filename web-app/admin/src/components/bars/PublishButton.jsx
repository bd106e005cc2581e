import { BarStatus } from "@hanjari/functions/domain/enums";
import { useTranslation } from "react-i18next";
import { useSaveBar } from "../../queries/bars.js";
import ConfirmButton from "../common/ConfirmButton.jsx";

const PublishButton = ({ bar }) => {
	const { t } = useTranslation();
	const saveBar = useSaveBar();
	const isPublished = bar.status === BarStatus.PUBLISHED;
	const status = isPublished ? BarStatus.DRAFT : BarStatus.PUBLISHED;

	// The key closes the dialog when the status changes, before it offers the opposite.
	return (
		<ConfirmButton
			key={status}
			label={t(`barStatusChange.label.${status}`)}
			title={t(`barStatusChange.title.${status}`)}
			message={t(`barStatusChange.message.${status}`)}
			successMessage={t(`barStatusChange.success.${status}`)}
			variant={isPublished ? "secondary" : "primary"}
			isDestructive={isPublished}
			mutation={saveBar}
			variables={{ barId: bar.id, changes: { status } }}
		/>
	);
};

export default PublishButton;
