import { useTranslation } from "react-i18next";
import { IoStar } from "react-icons/io5";
import { formatMemberName } from "../../utils/formatters.js";
import BarLink from "../bars/BarLink.jsx";

const ReportedReview = ({
	report: { barId, barName, authorName, rating, text },
}) => {
	const { t } = useTranslation();
	return (
		<>
			<p className="row caption">
				<BarLink barId={barId} name={barName} />
				<span
					className="rating"
					role="img"
					aria-label={t("reviews.rating", { rating })}
				>
					<IoStar />
					{rating}
				</span>
				{formatMemberName(authorName)}
			</p>
			<p className="user-text">{text}</p>
		</>
	);
};

export default ReportedReview;
