import { useState } from "react";
import { useOutletContext } from "react-router";
import BarForm from "../../components/bars/BarForm.jsx";

const BarDetailsPage = () => {
	const bar = useOutletContext();
	// A new key starts the form again from the stored bar, with others' changes in it.
	const [formKey, setFormKey] = useState(0);
	const restartForm = () => setFormKey(formKey + 1);

	return (
		<BarForm
			key={formKey}
			bar={bar}
			onSaved={restartForm}
			onOutdated={restartForm}
		/>
	);
};

export default BarDetailsPage;
