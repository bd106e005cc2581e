import { ReservationStatus } from "@hanjari/functions/domain/enums";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useNow } from "../../../queries/clock";
import { useActiveReservations } from "../../../queries/reservations";
import { omitOverdueReservations } from "../../../utils/reservationPhase";
import {
	formatClockTime,
	getReservationHeadline,
} from "../../../utils/reservationText";
import { SPACING } from "../../../utils/styles/theme";
import AppText from "../../common/AppText";
import BarPhoto from "../../common/BarPhoto";
import Icon from "../../common/Icon";
import Row from "../../common/Row";
import Stack from "../../common/Stack";
import BrandCard from "../BrandCard";

/** Opens the guest's table, or else their next reservation. */
const ActiveReservationBanner = () => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const now = useNow();
	const { data: reservations = [] } = useActiveReservations();
	const [reservation] = omitOverdueReservations(reservations, now);
	if (!reservation) return null;

	const { id, status, barName, barPhotoId, startAt } = reservation;
	const routeName =
		status === ReservationStatus.SEATED ? "TableSession" : "ReservationDetail";

	return (
		<BrandCard
			accessibilityHint={t("reservations.bannerHint")}
			onPress={() => navigation.navigate(routeName, { reservationId: id })}
			style={styles.card}
		>
			<Row gap="md">
				<BarPhoto photoId={barPhotoId} size={40} />
				<Stack isFlexible>
					<AppText variant="bodyStrong" color="onBrand">
						{getReservationHeadline(reservation, now)}
					</AppText>
					<AppText variant="caption" color="onBrandVariant" numberOfLines={1}>
						{`${formatClockTime(startAt, now)} · ${barName}`}
					</AppText>
				</Stack>
				<Icon name="chevron-forward" size={18} color="onBrandVariant" />
			</Row>
		</BrandCard>
	);
};

const styles = StyleSheet.create({
	card: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.md },
});

export default ActiveReservationBanner;
