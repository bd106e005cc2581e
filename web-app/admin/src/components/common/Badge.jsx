/** `tone` is "neutral", "primary", "success", "warning" or "error". */
const Badge = ({ tone = "neutral", children }) => (
	<span className="badge" data-tone={tone}>
		{children}
	</span>
);

export default Badge;
