import { useTranslation } from "react-i18next";
import { NavLink, Outlet, useParams } from "react-router";
import BarStatusBadges from "../../components/bars/BarStatusBadges.jsx";
import PublishButton from "../../components/bars/PublishButton.jsx";
import PageSkeleton from "../../components/common/PageSkeleton.jsx";
import QueryContent from "../../components/common/QueryContent.jsx";
import PageHeader from "../../components/layout/PageHeader.jsx";
import { useBar } from "../../queries/bars.js";
import NotFoundPage from "../NotFoundPage.jsx";

const SUB_PAGE_NAMES = ["photos", "menu", "owners", "settlement"];

/** Loads the bar, and passes it to its sub-pages as the outlet context. */
const BarLayout = () => {
	const { t } = useTranslation();
	const barQuery = useBar(useParams().barId);

	return (
		<QueryContent
			query={barQuery}
			skeleton={<PageSkeleton />}
			empty={<NotFoundPage />}
		>
			{(bar) => (
				<>
					<PageHeader
						title={bar.name}
						badges={<BarStatusBadges bar={bar} />}
						description={bar.address}
						parentSection="bars"
					>
						<PublishButton bar={bar} />
					</PageHeader>
					<nav className="tabs" aria-label={bar.name}>
						<NavLink to="." end>
							{t("barTabs.details")}
						</NavLink>
						{SUB_PAGE_NAMES.map((name) => (
							<NavLink key={name} to={name}>
								{t(`barTabs.${name}`)}
							</NavLink>
						))}
					</nav>
					<Outlet key={bar.id} context={bar} />
				</>
			)}
		</QueryContent>
	);
};

export default BarLayout;
