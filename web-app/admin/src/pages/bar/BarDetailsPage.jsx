import { useState } from "react";
import { useOutletContext } from "react-router";
import BarForm from "../../components/bars/BarForm.jsx";

const BarDetailsPage = () => {
	const bar = useOutletContext();
	// Each save starts a new form from the stored bar, with others' changes in it.
	const [saveCount, setSaveCount] = useState(0);
	return (
		<BarForm
			key={saveCount}
			bar={bar}
			onSaved={() => setSaveCount(saveCount + 1)}
		/>
	);
};

export default BarDetailsPage;
