import { BarStatus } from "@hanjari/functions/domain/enums";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../../utils/errors.js";
import Button from "../common/Button.jsx";
import ButtonLink from "../common/ButtonLink.jsx";
import Card from "../common/Card.jsx";
import EmptyState from "../common/EmptyState.jsx";
import Notice from "../common/Notice.jsx";
import SegmentedControl from "../common/SegmentedControl.jsx";
import NavigationGuard from "../form/NavigationGuard.jsx";
import ImportedBarsTable from "./ImportedBarsTable.jsx";

/** Previews `bars` and runs `importBars`, which comes from useImportBars. */
const ImportCard = ({ bars, importBars }) => {
	const { t } = useTranslation();
	const [status, setStatus] = useState(BarStatus.DRAFT);
	const { data: result, error, isPending, processedCount } = importBars;
	const count = bars.length;

	if (result) {
		return (
			<Card>
				<div role="status">
					<EmptyState
						illustration="confetti"
						title={t("barImport.doneTitle")}
						message={t("barImport.doneMessage", result)}
					>
						<ButtonLink to="/bars" variant="primary">
							{t("barImport.viewBars")}
						</ButtonLink>
					</EmptyState>
				</div>
			</Card>
		);
	}

	const actions = (
		<div className="row">
			{!isPending && (
				<SegmentedControl
					label={t("common.status")}
					options={Object.values(BarStatus)}
					getOptionLabel={(value) => t(`barImport.statuses.${value}`)}
					value={status}
					onChange={setStatus}
				/>
			)}
			<Button
				variant="primary"
				isBusy={isPending}
				onClick={() => importBars.mutate({ bars, status })}
			>
				{t("barImport.submit", { count })}
			</Button>
		</div>
	);

	return (
		<Card
			title={t("barImport.preview")}
			description={t("barImport.previewHint")}
			actions={actions}
		>
			{isPending && (
				<>
					<label className="field caption">
						{t("barImport.progress", { processedCount, totalCount: count })}
						<progress value={processedCount} max={count} />
					</label>
					<NavigationGuard
						title={t("barImport.leaveTitle")}
						message={t("barImport.leaveMessage")}
					/>
				</>
			)}
			{error && (
				<Notice tone="error">{`${getErrorMessage(error)} ${t("barImport.interrupted")}`}</Notice>
			)}
			<ImportedBarsTable bars={bars} />
		</Card>
	);
};

export default ImportCard;
