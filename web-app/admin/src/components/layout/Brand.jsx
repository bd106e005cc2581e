import { useTranslation } from "react-i18next";
import iconUrl from "../../../../../assets/images/icon.png";

const Brand = () => {
	const { t } = useTranslation();
	return (
		<p className="brand">
			<link rel="icon" href={iconUrl} />
			<strong>{t("layout.appName")}</strong>
			<span>{t("layout.backOffice")}</span>
		</p>
	);
};

export default Brand;
