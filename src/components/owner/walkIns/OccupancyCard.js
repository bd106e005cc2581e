import { getTakenSeatCount } from "@hanjari/functions/domain/seats";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useOwnBar } from "../../../context/owner/OwnBarContext";
import { formatTime } from "../../../utils/formatters";
import AppText from "../../common/AppText";
import Caption from "../../common/Caption";
import Card from "../../common/Card";
import Meter from "../../common/Meter";
import Row from "../../common/Row";
import SectionTitle from "../../common/SectionTitle";
import Stack from "../../common/Stack";

/** The seats that reservations and blocks take in each of `slots`. */
const OccupancyCard = ({ slots, seatDays }) => {
	const { t } = useTranslation();
	const { id: barId, seats } = useOwnBar();

	const renderSlot = (slot) => {
		const takenCount = getTakenSeatCount(barId, seatDays, slot);
		const isFull = takenCount >= seats;
		return (
			<Row key={slot.getTime()} gap="md" accessible>
				<Caption style={styles.figure}>{formatTime(slot)}</Caption>
				<Stack isFlexible>
					<Meter
						ratio={takenCount / seats}
						color={isFull ? "accent" : "primary"}
					/>
				</Stack>
				<AppText
					variant="captionStrong"
					color={isFull ? "error" : "onSurface"}
					align="right"
					style={styles.figure}
				>
					{isFull ? t("owner.walkIns.full") : `${takenCount} / ${seats}`}
				</AppText>
			</Row>
		);
	};

	return (
		<Card>
			<SectionTitle>{t("owner.walkIns.occupancy")}</SectionTitle>
			{slots.map(renderSlot)}
		</Card>
	);
};

const styles = StyleSheet.create({
	figure: { minWidth: 40, fontVariant: ["tabular-nums"] },
});

export default OccupancyCard;
