import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { openDialer, openDirections } from "../../../utils/barLinks";
import {
	isActivePhase,
	ReservationPhase,
} from "../../../utils/reservationPhase";
import {
	formatVisit,
	getReservationHeadline,
} from "../../../utils/reservationText";
import { SPACING, useColors } from "../../../utils/styles/theme";
import AppText from "../../common/AppText";
import BarPhoto from "../../common/BarPhoto";
import Card from "../../common/Card";
import Countdown from "../../common/Countdown";
import IconButton from "../../common/IconButton";
import Row from "../../common/Row";
import Stack from "../../common/Stack";
import Touchable from "../../common/Touchable";
import BrandCard from "../BrandCard";
import ReservationBadge from "./ReservationBadge";

const ACTIVE_APPEARANCE = {
	Container: BrandCard,
	color: "onBrand",
	mutedColor: "onBrandVariant",
};
const ENDED_APPEARANCE = {
	Container: Card,
	color: "onSurface",
	mutedColor: "onSurfaceVariant",
};

// iOS draws a dashed border only when all four sides have it, so three are clipped.
const DashedDivider = ({ color }) => (
	<View style={styles.dividerClip}>
		<View style={[styles.dashedBox, { borderColor: useColors()[color] }]} />
	</View>
);

const ReservedBarRow = ({ reservation, bar, color, mutedColor }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { barId, barName, barPhotoId } = reservation;

	return (
		<Row style={styles.barRow}>
			<Touchable
				onPress={() => navigation.navigate("BarDetail", { barId })}
				style={styles.barLink}
			>
				<BarPhoto photoId={barPhotoId} size={44} />
				<Stack isFlexible>
					<AppText variant="bodyStrong" color={color} numberOfLines={2}>
						{barName}
					</AppText>
					{bar && (
						<AppText variant="caption" color={mutedColor} numberOfLines={3}>
							{bar.directions || bar.address}
						</AppText>
					)}
				</Stack>
			</Touchable>
			{bar && (
				<IconButton
					icon="navigate-outline"
					size={22}
					color={color}
					label={t("barDetail.directions")}
					onPress={() => openDirections(bar)}
				/>
			)}
			{Boolean(bar?.phone) && (
				<IconButton
					icon="call-outline"
					size={22}
					color={color}
					label={t("barDetail.call")}
					onPress={() => openDialer(bar)}
				/>
			)}
		</Row>
	);
};

/** `bar` is undefined while it loads, or if it cannot be read. */
const ReservationHero = ({ reservation, bar, phase, now }) => {
	const { Container, color, mutedColor } = isActivePhase(phase)
		? ACTIVE_APPEARANCE
		: ENDED_APPEARANCE;

	return (
		<Container style={styles.card}>
			<Row gap="sm" isWrapping style={styles.statusRow}>
				<ReservationBadge phase={phase} />
				{phase === ReservationPhase.REQUESTED && (
					<Countdown deadline={reservation.confirmDeadlineAt} color="onBrand" />
				)}
			</Row>
			<Stack style={styles.summary}>
				<AppText variant="display" color={color} role="heading">
					{getReservationHeadline(reservation, now)}
				</AppText>
				<AppText color={mutedColor}>{formatVisit(reservation)}</AppText>
			</Stack>
			<DashedDivider color={mutedColor} />
			<ReservedBarRow
				reservation={reservation}
				bar={bar}
				color={color}
				mutedColor={mutedColor}
			/>
		</Container>
	);
};

const styles = StyleSheet.create({
	card: {
		paddingHorizontal: SPACING.gutter,
		paddingVertical: SPACING.gutter,
	},
	statusRow: { justifyContent: "space-between" },
	summary: { gap: 2, marginBottom: SPACING.xs },
	dividerClip: { height: 1, overflow: "hidden", opacity: 0.45 },
	dashedBox: { height: 4, borderWidth: 1, borderStyle: "dashed" },
	barRow: { marginTop: SPACING.xs, marginRight: -SPACING.md },
	barLink: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
	},
});

export default ReservationHero;
