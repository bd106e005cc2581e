import { getDistanceMeters } from "@hanjari/functions/domain/distance";
import { getOpenState } from "@hanjari/functions/domain/openingHours";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useNow } from "../../../queries/clock";
import { useStation } from "../../../queries/stations";
import {
	formatDistance,
	formatKrw,
	formatStationName,
} from "../../../utils/formatters";
import { formatWeekdayHours } from "../../../utils/openingHoursText";
import { RADIUS, SPACING, useStyles } from "../../../utils/styles/theme";
import AppText from "../../common/AppText";
import Caption from "../../common/Caption";
import Row from "../../common/Row";
import Stack from "../../common/Stack";
import StatRow from "../../common/StatRow";
import AverageRating from "../AverageRating";
import OpenStateBadge from "../OpenStateBadge";

const BarOverview = ({ bar }) => {
	const { t } = useTranslation();
	const styles = useStyles(createStyles);
	const station = useStation(bar.nearestStationId);
	const { businessDate } = getOpenState(bar, useNow());

	const captions = [
		t(`foodTypes.${bar.foodType}`),
		station &&
			t("barDetail.stationDistance", {
				// The Korean string adds 역, which the name of 서울역 already has.
				stationName: formatStationName(station).replace(/역$/, ""),
				distance: formatDistance(getDistanceMeters(station, bar)),
			}),
	].filter(Boolean);

	const stats = [
		bar.mood && { value: t(`moods.${bar.mood}`), label: t("barDetail.mood") },
		{
			value: t("barDetail.seatCount", { seatCount: bar.seats }),
			label: t("barDetail.seats"),
		},
		{ value: formatKrw(bar.priceBand), label: t("barDetail.pricePerPerson") },
	].filter(Boolean);

	return (
		<Stack gap="xs" style={styles.overview}>
			<Caption>{captions.join(" · ")}</Caption>
			<Row gap="md">
				<AppText variant="display" role="heading" style={styles.name}>
					{bar.name}
				</AppText>
				<AverageRating bar={bar} shouldShowCount />
			</Row>
			<Row gap="sm" isWrapping>
				<OpenStateBadge bar={bar} />
				{Boolean(businessDate) && (
					<Caption>{formatWeekdayHours(bar, businessDate)}</Caption>
				)}
			</Row>
			<View style={styles.stats}>
				<StatRow stats={stats} variant="bodyStrong" />
			</View>
		</Stack>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		overview: {
			marginTop: -RADIUS.lg,
			padding: SPACING.gutter,
			paddingBottom: SPACING.lg,
			borderTopLeftRadius: RADIUS.lg,
			borderTopRightRadius: RADIUS.lg,
			backgroundColor: colors.surface,
		},
		name: { flex: 1 },
		stats: {
			marginTop: SPACING.sm,
			paddingVertical: 10,
			borderRadius: RADIUS.md,
			backgroundColor: colors.surfaceVariant,
		},
	});

export default BarOverview;
