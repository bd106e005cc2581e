import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { formatInstant, formatPoints } from "../../../utils/formatters";
import AppText from "../../common/AppText";
import Card from "../../common/Card";
import ListRow from "../../common/ListRow";

const PointEntryCard = ({ entry: { delta, reason, barName, createdAt } }) => {
	const { t } = useTranslation();
	const isCredit = delta > 0;
	const date = formatInstant(createdAt, "fullDate");

	return (
		<Card isList accessible>
			<ListRow
				title={t(`points.reasons.${reason}`)}
				subtitle={compact([barName, date]).join(" · ")}
				trailing={
					<AppText
						variant="subtitle"
						color={isCredit ? "primary" : "onSurfaceVariant"}
					>
						{`${isCredit ? "+" : ""}${formatPoints(delta)}`}
					</AppText>
				}
			/>
		</Card>
	);
};

export default PointEntryCard;
