import { Link } from "react-router";
import { formatMemberName } from "../../utils/formatters.js";

const MemberLink = ({ userId, name }) => (
	<Link to={`/members/${userId}`}>{formatMemberName(name)}</Link>
);

export default MemberLink;
