import { Link } from "react-router";

const ButtonLink = ({ to, variant = "secondary", icon: Icon, children }) => (
	<Link to={to} className={`button ${variant}`}>
		{Icon && <Icon aria-hidden />}
		{children}
	</Link>
);

export default ButtonLink;
