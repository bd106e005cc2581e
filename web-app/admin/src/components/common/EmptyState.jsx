import Illustration from "./Illustration.jsx";

const EmptyState = ({ illustration, title, message, children }) => (
	<div className="empty-state">
		<Illustration name={illustration} size={72} />
		<h2>{title}</h2>
		<p className="muted">{message}</p>
		{children && <div className="row">{children}</div>}
	</div>
);

export default EmptyState;
