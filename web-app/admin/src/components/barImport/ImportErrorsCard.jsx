import { useTranslation } from "react-i18next";
import { getColumnHeader } from "../../utils/barImport/template.js";
import { getValidationMessage } from "../../utils/errors.js";
import Card from "../common/Card.jsx";
import Notice from "../common/Notice.jsx";
import PreviewTable from "./PreviewTable.jsx";

const ImportErrorsCard = ({ errors }) => {
	const { t, i18n } = useTranslation();
	const fileError = errors.find(({ row }) => row === null);
	if (fileError)
		return <Notice tone="error">{getValidationMessage(fileError)}</Notice>;

	const title = t("barImport.errorCount", { count: errors.length });
	const columns = [
		{ header: t("barImport.row"), renderCell: ({ row }) => row },
		{
			header: t("barImport.column"),
			renderCell: ({ column }) =>
				column && getColumnHeader(column, i18n.language),
		},
		{
			header: t("barImport.value"),
			className: "wrapping",
			renderCell: ({ value }) => <p className="clamped">{value}</p>,
		},
		{
			header: t("barImport.problem"),
			className: "wrapping",
			renderCell: (error) => (
				<span className="field-error">{getValidationMessage(error)}</span>
			),
		},
	];
	return (
		<Card title={title} description={t("barImport.errorsHint")}>
			<PreviewTable label={title} columns={columns} rows={errors} />
		</Card>
	);
};

export default ImportErrorsCard;
