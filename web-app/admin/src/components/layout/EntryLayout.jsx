import { useTranslation } from "react-i18next";
import Brand from "./Brand.jsx";
import LanguageSwitch from "./LanguageSwitch.jsx";

/** Frames what is shown before the operator is admitted. */
const EntryLayout = ({ children }) => {
	const { t } = useTranslation();
	return (
		<div className="entry-layout">
			<title>{t("layout.siteName")}</title>
			<div className="entry-artwork" />
			<div className="entry-panel">
				<header className="heading-row">
					<Brand />
					<LanguageSwitch />
				</header>
				<main className="stack">{children}</main>
			</div>
		</div>
	);
};

export default EntryLayout;
