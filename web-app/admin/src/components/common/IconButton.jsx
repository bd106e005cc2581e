import Button from "./Button.jsx";

const IconButton = ({ label, ...props }) => (
	<Button
		className="button icon-only"
		aria-label={label}
		title={label}
		{...props}
	/>
);

export default IconButton;
