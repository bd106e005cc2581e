import { useTranslation } from "react-i18next";
import ButtonLink from "../components/common/ButtonLink.jsx";
import EmptyState from "../components/common/EmptyState.jsx";

const NotFoundPage = () => {
	const { t } = useTranslation();
	return (
		<EmptyState
			illustration="map"
			title={t("notFound.title")}
			message={t("notFound.message")}
		>
			<title>{t("notFound.title")}</title>
			<ButtonLink to="/" variant="primary">
				{t("notFound.goToOverview")}
			</ButtonLink>
		</EmptyState>
	);
};

export default NotFoundPage;
