import { useField } from "formik";
import FormField from "./FormField.jsx";

/** An empty field has the value null. */
const NumberField = ({ name, ...props }) => {
	const [{ value }, , { setValue }] = useField(name);
	return (
		<FormField
			name={name}
			type="number"
			value={value ?? ""}
			onChange={({ target }) =>
				setValue(target.value === "" ? null : target.valueAsNumber)
			}
			// Scrolling over a focused number input would change its value.
			onWheel={({ target }) => target.blur()}
			{...props}
		/>
	);
};

export default NumberField;
