import { formatNumber } from "@hanjari/functions/domain/numberText";
import { useTranslation } from "react-i18next";
import { IoChevronForward } from "react-icons/io5";
import { Link } from "react-router";
import Illustration from "../common/Illustration.jsx";

const CounterTile = ({
	to,
	illustration,
	label,
	query: { data: count, error },
}) => {
	const { t } = useTranslation();

	const renderCount = () => {
		if (error)
			return <span className="field-error">{t("common.loadFailed")}</span>;
		return count === undefined ? (
			<span className="skeleton inline-skeleton" />
		) : (
			formatNumber(count)
		);
	};

	return (
		<Link to={to} className="card counter-tile">
			<div>
				<p className="media-row caption">
					{label}
					<IoChevronForward aria-hidden />
				</p>
				<p className="figure">{renderCount()}</p>
			</div>
			<Illustration name={illustration} size={44} />
		</Link>
	);
};

export default CounterTile;
