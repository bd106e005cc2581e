import { useTranslation } from "react-i18next";
import { getTemplateRows } from "../../utils/barImport/template.js";
import Card from "../common/Card.jsx";
import FactList from "../common/FactList.jsx";

const ColumnGuide = () => {
	const { t, i18n } = useTranslation();
	const [headers, exampleValues] = getTemplateRows(i18n.language);
	return (
		<Card
			title={t("barImport.guideTitle")}
			description={t("barImport.guideHint")}
		>
			<FactList
				facts={headers.map((label, index) => ({
					label,
					value: exampleValues[index],
				}))}
			/>
		</Card>
	);
};

export default ColumnGuide;
