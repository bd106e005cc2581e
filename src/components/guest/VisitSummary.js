import { useTranslation } from "react-i18next";
import { formatVisit } from "../../utils/reservationText";
import AppText from "../common/AppText";
import BarPhoto from "../common/BarPhoto";
import Caption from "../common/Caption";
import Row from "../common/Row";
import Stack from "../common/Stack";

/** The bar, time and party of `visit`, a reservation or a seat alert. */
const VisitSummary = ({ visit, photoSize, badge }) => {
	// formatVisit depends on the language.
	useTranslation();
	return (
		<Row gap="md">
			<BarPhoto photoId={visit.barPhotoId} size={photoSize} />
			<Stack gap="xs" isFlexible>
				{badge && <Row>{badge}</Row>}
				<AppText variant="subtitle" numberOfLines={2}>
					{visit.barName}
				</AppText>
				<Caption>{formatVisit(visit)}</Caption>
			</Stack>
		</Row>
	);
};

export default VisitSummary;
