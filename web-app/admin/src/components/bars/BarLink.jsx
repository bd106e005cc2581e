import { Link } from "react-router";

const BarLink = ({ barId, name }) => <Link to={`/bars/${barId}`}>{name}</Link>;

export default BarLink;
