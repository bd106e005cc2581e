import { createBrowserRouter } from "react-router";
import OperatorGuard from "./components/layout/OperatorGuard.jsx";
import BarDetailsPage from "./pages/bar/BarDetailsPage.jsx";
import BarLayout from "./pages/bar/BarLayout.jsx";
import BarMenuPage from "./pages/bar/BarMenuPage.jsx";
import BarOwnersPage from "./pages/bar/BarOwnersPage.jsx";
import BarPhotosPage from "./pages/bar/BarPhotosPage.jsx";
import BarSettlementPage from "./pages/bar/BarSettlementPage.jsx";
import BarImportPage from "./pages/BarImportPage.jsx";
import BarsPage from "./pages/BarsPage.jsx";
import ErrorPage from "./pages/ErrorPage.jsx";
import FaqsPage from "./pages/FaqsPage.jsx";
import InquiriesPage from "./pages/InquiriesPage.jsx";
import MemberPage from "./pages/MemberPage.jsx";
import MembersPage from "./pages/MembersPage.jsx";
import NewBarPage from "./pages/NewBarPage.jsx";
import NotFoundPage from "./pages/NotFoundPage.jsx";
import OverviewPage from "./pages/OverviewPage.jsx";
import PaymentsPage from "./pages/PaymentsPage.jsx";
import ReservationsPage from "./pages/ReservationsPage.jsx";
import ReviewReportsPage from "./pages/ReviewReportsPage.jsx";

export const router = createBrowserRouter([
	{
		Component: OperatorGuard,
		ErrorBoundary: ErrorPage,
		children: [
			{ index: true, Component: OverviewPage },
			{ path: "bars", Component: BarsPage },
			{ path: "bars/new", Component: NewBarPage },
			{ path: "bars/import", Component: BarImportPage },
			{
				path: "bars/:barId",
				Component: BarLayout,
				children: [
					{ index: true, Component: BarDetailsPage },
					{ path: "photos", Component: BarPhotosPage },
					{ path: "menu", Component: BarMenuPage },
					{ path: "owners", Component: BarOwnersPage },
					{ path: "settlement", Component: BarSettlementPage },
				],
			},
			{ path: "reservations", Component: ReservationsPage },
			{ path: "payments", Component: PaymentsPage },
			{ path: "members", Component: MembersPage },
			{ path: "members/:userId", Component: MemberPage },
			{ path: "inquiries", Component: InquiriesPage },
			{ path: "reviews", Component: ReviewReportsPage },
			{ path: "faqs", Component: FaqsPage },
			{ path: "*", Component: NotFoundPage },
		],
	},
]);
