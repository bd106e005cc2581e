import { useOutletContext } from "react-router";
import BarForm from "../../components/bars/BarForm.jsx";

const BarDetailsPage = () => {
	const bar = useOutletContext();
	return <BarForm bar={bar} />;
};

export default BarDetailsPage;
