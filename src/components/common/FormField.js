import TextField from "./TextField";

/** A TextField bound to the field `name` of `form`, a useFormik result. */
const FormField = ({ form, name, ...textFieldProps }) => (
	<TextField
		value={form.values[name]}
		error={form.touched[name] && form.errors[name]}
		onChangeText={form.handleChange(name)}
		onBlur={() => form.setFieldTouched(name)}
		{...textFieldProps}
	/>
);

export default FormField;
