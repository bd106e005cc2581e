import { Field } from "formik";

const CheckboxField = ({ name, label }) => (
	<label className="checkbox">
		<Field type="checkbox" name={name} />
		{label}
	</label>
);

export default CheckboxField;
