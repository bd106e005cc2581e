import { getBusinessDate } from "@hanjari/functions/domain/openingHours";
import { addDays } from "@hanjari/functions/domain/seoulTime";
import { range } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useNow } from "../../../queries/clock";
import { openDialer, openDirections } from "../../../utils/barLinks";
import { formatDate, formatKrw } from "../../../utils/formatters";
import { formatWeekdayHours } from "../../../utils/openingHoursText";
import AppText from "../../common/AppText";
import Button from "../../common/Button";
import Notice from "../../common/Notice";
import Row from "../../common/Row";
import Stack from "../../common/Stack";
import ValueRow from "../../common/ValueRow";
import BarSection from "./BarSection";

// A fact that the bar has not stated is omitted, not shown as "No".
const listSoloFacts = (t, bar) =>
	[
		bar.counterSeatCount > 0 && {
			label: t("barInfo.counterSeats"),
			value: t("barDetail.seatCount", { seatCount: bar.counterSeatCount }),
		},
		bar.hasDrinksByGlass && {
			label: t("barInfo.drinksByGlass"),
			value: t("barInfo.yes"),
		},
		bar.hasSinglePortions && {
			label: t("barInfo.singlePortions"),
			value: t("barInfo.yes"),
		},
		bar.coverChargeKrw !== null && {
			label: t("barInfo.coverCharge"),
			value:
				bar.coverChargeKrw > 0
					? formatKrw(bar.coverChargeKrw)
					: t("barInfo.none"),
		},
	].filter(Boolean);

const SoloFactsSection = ({ bar }) => {
	const { t } = useTranslation();
	const facts = listSoloFacts(t, bar);
	if (facts.length === 0 && !bar.description) return null;

	return (
		<BarSection title={t("barInfo.soloTitle")}>
			{Boolean(bar.description) && <AppText>{bar.description}</AppText>}
			{facts.map((fact) => (
				<ValueRow key={fact.label} {...fact} />
			))}
		</BarSection>
	);
};

const OpeningHoursSection = ({ bar }) => {
	const { t } = useTranslation();
	const today = getBusinessDate(bar, useNow());
	const weekDates = range(7).map((dayCount) => addDays(today, dayCount));
	const closedDates = bar.closedDates.filter((date) => date >= today).sort();

	return (
		<BarSection title={t("barInfo.hoursTitle")}>
			{weekDates.map((date) => (
				<ValueRow
					key={date}
					label={formatDate(date, "weekday")}
					value={formatWeekdayHours(bar, date)}
					variant={
						date === today && !closedDates.includes(today)
							? "highlighted"
							: "regular"
					}
				/>
			))}
			{closedDates.length > 0 && (
				<Notice
					tone="warning"
					icon="calendar"
					title={t("barInfo.closedDates")}
					message={closedDates.map((date) => formatDate(date)).join(" · ")}
				/>
			)}
		</BarSection>
	);
};

const LocationSection = ({ bar }) => {
	const { t } = useTranslation();
	return (
		<BarSection title={t("barInfo.locationTitle")}>
			<Stack gap="xs">
				<AppText selectable>{bar.address}</AppText>
				{Boolean(bar.directions) && (
					<AppText color="onSurfaceVariant">{bar.directions}</AppText>
				)}
			</Stack>
			<Row gap="sm" isWrapping>
				<Button
					label={t("barDetail.directions")}
					icon="navigate"
					variant="secondary"
					isCompact
					onPress={() => openDirections(bar)}
					style={styles.button}
				/>
				{Boolean(bar.phone) && (
					<Button
						label={bar.phone}
						aria-label={`${t("barDetail.call")} ${bar.phone}`}
						icon="call"
						variant="neutral"
						isCompact
						onPress={() => openDialer(bar)}
						style={styles.button}
					/>
				)}
			</Row>
		</BarSection>
	);
};

const BarInfoTab = ({ bar }) => (
	<>
		<SoloFactsSection bar={bar} />
		<OpeningHoursSection bar={bar} />
		<LocationSection bar={bar} />
	</>
);

const styles = StyleSheet.create({
	button: { flexGrow: 1 },
});

export default BarInfoTab;
