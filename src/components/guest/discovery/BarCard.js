import { getDistanceMeters } from "@hanjari/functions/domain/distance";
import { useNavigation } from "@react-navigation/native";
import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { formatDistance, formatStationName } from "../../../utils/formatters";
import { SPACING } from "../../../utils/styles/theme";
import AppText from "../../common/AppText";
import Badge from "../../common/Badge";
import BarPhoto from "../../common/BarPhoto";
import Caption from "../../common/Caption";
import Card from "../../common/Card";
import Row from "../../common/Row";
import Stack from "../../common/Stack";
import Touchable from "../../common/Touchable";
import AverageRating from "../AverageRating";
import OpenStateBadge from "../OpenStateBadge";
import WishlistButton from "../WishlistButton";
import FreeSlotRow from "./FreeSlotRow";

const PRICE_BAND_KRW = 10_000;
const NARROW_WINDOW_WIDTH = 360;

export const useCardPhotoSize = () =>
	useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 76 : 104;

const formatPriceBand = (t, priceKrw) => {
	const bandIndex = Math.floor(priceKrw / PRICE_BAND_KRW);
	return bandIndex === 0
		? t("barCard.lowestPriceBand")
		: t("barCard.priceBand", { bandIndex, nextBandIndex: bandIndex + 1 });
};

const formatStationDistance = (station, bar) =>
	`${formatStationName(station)} ${formatDistance(getDistanceMeters(station, bar))}`;

/**
 * With `station`, the card names it and gives the distance from it in place of
 * `bar.distanceMeters`. `freeSlots` is optional, and null while it loads.
 */
const BarCard = ({ bar, station, freeSlots }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const photoSize = useCardPhotoSize();
	const openBar = () => navigation.navigate("BarDetail", { barId: bar.id });
	const facts = [
		t(`foodTypes.${bar.foodType}`),
		!station && "distanceMeters" in bar && formatDistance(bar.distanceMeters),
		formatPriceBand(t, bar.priceBand),
	];

	// The whole card takes a tap, while a screen reader gets its controls one by one.
	return (
		<Card accessible={false} role="none" onPress={openBar} style={styles.card}>
			<BarPhoto photoId={bar.photoId} size={photoSize} />
			<Stack isFlexible style={styles.details}>
				<Touchable onPress={openBar} style={styles.summary}>
					<AppText
						testID="bar-name"
						variant="subtitle"
						numberOfLines={2}
						style={styles.name}
					>
						{bar.name}
					</AppText>
					<Row isWrapping style={styles.facts}>
						<AverageRating bar={bar} />
						<Caption>{compact(facts).join(" · ")}</Caption>
					</Row>
					{station && <Caption>{formatStationDistance(station, bar)}</Caption>}
					<Row gap="xs" isWrapping style={styles.badges}>
						<OpenStateBadge bar={bar} />
						<Badge label={t(`moods.${bar.mood}`)} />
					</Row>
				</Touchable>
				{freeSlots !== undefined && (
					<FreeSlotRow bar={bar} freeSlots={freeSlots} />
				)}
			</Stack>
			<WishlistButton barId={bar.id} style={styles.heart} />
		</Card>
	);
};

const styles = StyleSheet.create({
	card: {
		flexDirection: "row",
		paddingHorizontal: SPACING.md,
		paddingVertical: SPACING.md,
	},
	details: { justifyContent: "space-between" },
	summary: { gap: 2 },
	name: { marginRight: SPACING.xl + SPACING.xs },
	facts: { columnGap: SPACING.xs },
	badges: { marginTop: 2 },
	heart: { position: "absolute", top: 0, right: 0 },
});

export default BarCard;
