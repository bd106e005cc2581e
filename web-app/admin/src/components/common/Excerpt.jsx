const Excerpt = ({ title, text }) => (
	<>
		<strong>{title}</strong>
		<p className="caption clamped">{text}</p>
	</>
);

export default Excerpt;
