import { useTranslation } from "react-i18next";
import { IoLogOutOutline } from "react-icons/io5";
import { NavLink } from "react-router";
import { useSignOut } from "../../queries/session.js";
import ConfirmButton from "../common/ConfirmButton.jsx";
import Brand from "./Brand.jsx";
import LanguageSwitch from "./LanguageSwitch.jsx";

const SECTION_NAMES = [
	"bars",
	"reservations",
	"payments",
	"members",
	"inquiries",
	"reviews",
	"faqs",
];

const TopBar = ({ email }) => {
	const { t } = useTranslation();
	const signOut = useSignOut();
	return (
		<header className="top-bar">
			<Brand />
			<nav aria-label={t("layout.mainNavigation")}>
				<NavLink to="/">{t("sections.overview")}</NavLink>
				{SECTION_NAMES.map((name) => (
					<NavLink key={name} to={`/${name}`}>
						{t(`sections.${name}`)}
					</NavLink>
				))}
			</nav>
			<LanguageSwitch />
			<ConfirmButton
				icon={IoLogOutOutline}
				label={t("layout.signOut")}
				title={t("layout.signOutTitle")}
				message={t("layout.signOutMessage", { email })}
				successMessage={t("layout.signedOut")}
				mutation={signOut}
			/>
		</header>
	);
};

export default TopBar;
