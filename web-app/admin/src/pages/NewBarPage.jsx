import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Navigate } from "react-router";
import BarForm from "../components/bars/BarForm.jsx";
import PageHeader from "../components/layout/PageHeader.jsx";

const NewBarPage = () => {
	const { t } = useTranslation();
	const [savedBarId, setSavedBarId] = useState(null);
	if (savedBarId) return <Navigate to={`/bars/${savedBarId}/photos`} replace />;

	return (
		<>
			<PageHeader
				title={t("bars.add")}
				description={t("bars.addDescription")}
				parentSection="bars"
			/>
			<BarForm onSaved={setSavedBarId} />
		</>
	);
};

export default NewBarPage;
