import { useTranslation } from "react-i18next";
import { IoChevronBack } from "react-icons/io5";
import { Link } from "react-router";

/** `parentSection` names the section that a sub-page links back to. */
const PageHeader = ({
	title,
	badges,
	description,
	parentSection,
	children,
}) => {
	const { t } = useTranslation();
	return (
		<header className="page-header">
			<title>{`${title} · ${t("layout.siteName")}`}</title>
			{parentSection && (
				<Link to={`/${parentSection}`} className="back-link">
					<IoChevronBack aria-hidden />
					{t(`sections.${parentSection}`)}
				</Link>
			)}
			<div className="heading-row">
				<div>
					<div className="row">
						<h1>{title}</h1>
						{badges}
					</div>
					{description && <p className="muted">{description}</p>}
				</div>
				<div className="row">{children}</div>
			</div>
		</header>
	);
};

export default PageHeader;
