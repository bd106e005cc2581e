import { getNextSuspensionStep } from "@hanjari/functions/domain/suspension";
import { useTranslation } from "react-i18next";
import ListRow from "../../common/ListRow";

const describeStep = ({ noShowCount, dayCount }, t) =>
	dayCount === null
		? t("myPage.nextSuspensionIndefinite", { noShowCount })
		: t("myPage.nextSuspension", { noShowCount, count: dayCount });

const NoShowRow = ({ noShowCount }) => {
	const { t } = useTranslation();
	const nextStep = getNextSuspensionStep(noShowCount);
	return (
		<ListRow
			accessible
			icon="alert-circle-outline"
			title={t("myPage.noShows")}
			subtitle={nextStep && describeStep(nextStep, t)}
			value={t("myPage.noShowCount", { noShowCount })}
		/>
	);
};

export default NoShowRow;
