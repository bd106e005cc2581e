import { useParams } from "react-router";
import PageSkeleton from "../components/common/PageSkeleton.jsx";
import QueryContent from "../components/common/QueryContent.jsx";
import MemberProfile from "../components/members/MemberProfile.jsx";
import MemberReservations from "../components/members/MemberReservations.jsx";
import { useMember } from "../queries/members.js";
import NotFoundPage from "./NotFoundPage.jsx";

const MemberPage = () => {
	const memberQuery = useMember(useParams().userId);
	return (
		<QueryContent
			query={memberQuery}
			skeleton={<PageSkeleton />}
			empty={<NotFoundPage />}
		>
			{(member) => (
				<>
					<MemberProfile member={member} />
					<MemberReservations userId={member.id} />
				</>
			)}
		</QueryContent>
	);
};

export default MemberPage;
