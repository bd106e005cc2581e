import { MAX_IMPORT_ROW_COUNT } from "@hanjari/functions/domain/limits";
import { useMutation } from "@tanstack/react-query";
import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { IoDownloadOutline } from "react-icons/io5";
import ColumnGuide from "../components/barImport/ColumnGuide.jsx";
import ImportCard from "../components/barImport/ImportCard.jsx";
import ImportErrorsCard from "../components/barImport/ImportErrorsCard.jsx";
import Button from "../components/common/Button.jsx";
import Card from "../components/common/Card.jsx";
import FileDropZone from "../components/common/FileDropZone.jsx";
import Notice from "../components/common/Notice.jsx";
import SegmentedControl from "../components/common/SegmentedControl.jsx";
import PageHeader from "../components/layout/PageHeader.jsx";
import { useImportBars } from "../queries/bars.js";
import {
	CSV_ENCODINGS,
	MAX_IMPORT_MEGABYTES,
	readBarFile,
} from "../utils/barImport/barFile.js";
import { getTemplateRows } from "../utils/barImport/template.js";
import { downloadCsv } from "../utils/csvExport.js";

const BarImportPage = () => {
	const { t, i18n } = useTranslation();
	const [source, setSource] = useState({
		file: null,
		encoding: CSV_ENCODINGS[0],
	});
	const readFile = useMutation({ mutationFn: readBarFile });
	const importBars = useImportBars();
	const { bars = [], errors = [] } = readFile.data ?? {};

	const changeSource = (changes) => {
		const newSource = { ...source, ...changes };
		setSource(newSource);
		importBars.reset();
		if (newSource.file) readFile.mutate(newSource);
	};

	return (
		<>
			<PageHeader
				title={t("barImport.title")}
				description={t("barImport.description")}
				parentSection="bars"
			>
				<Button
					icon={IoDownloadOutline}
					onClick={() =>
						downloadCsv(
							t("barImport.templateFileName"),
							getTemplateRows(i18n.language),
						)
					}
				>
					{t("barImport.template")}
				</Button>
			</PageHeader>
			<Card>
				<fieldset className="stack" disabled={importBars.isPending}>
					<FileDropZone
						label={t("barImport.chooseFile")}
						hint={
							source.file?.name ??
							t("barImport.fileHint", {
								megabytes: MAX_IMPORT_MEGABYTES,
								rowCount: MAX_IMPORT_ROW_COUNT,
							})
						}
						accept=".csv,.tsv,.txt,.xlsx"
						isBusy={readFile.isPending}
						onFiles={([file]) => changeSource({ file })}
					/>
					<div className="row">
						<span className="field-label">{t("barImport.encoding")}</span>
						<SegmentedControl
							label={t("barImport.encoding")}
							options={CSV_ENCODINGS}
							getOptionLabel={(value) => t(`barImport.encodings.${value}`)}
							value={source.encoding}
							onChange={(encoding) => changeSource({ encoding })}
						/>
					</div>
				</fieldset>
			</Card>
			{readFile.isError && (
				<Notice tone="error">{t("barImport.unreadable")}</Notice>
			)}
			<Fragment key={readFile.submittedAt}>
				{errors.length > 0 && <ImportErrorsCard errors={errors} />}
				{bars.length > 0 && <ImportCard bars={bars} importBars={importBars} />}
			</Fragment>
			{bars.length === 0 && <ColumnGuide />}
		</>
	);
};

export default BarImportPage;
