import { useField } from "formik";
import { useId } from "react";
import { useFieldError } from "./useFieldError.js";

/** `as` is "input", "textarea" or "select". */
const FormField = ({
	as: Control = "input",
	name,
	label,
	hint,
	isLabelHidden,
	...props
}) => {
	const [field] = useField(name);
	const errorMessage = useFieldError(name);
	const controlId = useId();
	const messageId = useId();

	return (
		<div className="field">
			<label
				htmlFor={controlId}
				className={isLabelHidden ? "visually-hidden" : "field-label"}
			>
				{label}
			</label>
			<Control
				id={controlId}
				aria-invalid={Boolean(errorMessage)}
				aria-describedby={messageId}
				autoComplete="off"
				{...field}
				{...props}
			/>
			<p id={messageId} className={errorMessage ? "field-error" : "caption"}>
				{errorMessage ?? hint}
			</p>
		</div>
	);
};

export default FormField;
