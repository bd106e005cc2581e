/**
 * `variant` is "primary", "secondary" or "danger". An unavailable button uses
 * aria-disabled, since a disabled one would drop the keyboard focus.
 */
const Button = ({
	variant = "secondary",
	icon: Icon,
	isBusy = false,
	isDisabled = false,
	onClick,
	children,
	...props
}) => {
	const isUnavailable = isBusy || isDisabled;
	return (
		<button
			type="button"
			className={`button ${variant}`}
			aria-busy={isBusy}
			aria-disabled={isUnavailable}
			onClick={isUnavailable ? (event) => event.preventDefault() : onClick}
			{...props}
		>
			{isBusy ? <span className="spinner" /> : Icon && <Icon aria-hidden />}
			{children}
		</button>
	);
};

export default Button;
