import {
	getCheckInOpeningTime,
	getNoShowDeadline,
} from "@hanjari/functions/domain/deadlines";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatTime } from "../../../utils/formatters";
import { ReservationPhase } from "../../../utils/reservationPhase";
import { formatClockTime } from "../../../utils/reservationText";
import {
	listTimelineSteps,
	StepState,
} from "../../../utils/reservationTimeline";
import { RADIUS, SPACING, useStyles } from "../../../utils/styles/theme";
import AppText from "../../common/AppText";
import Caption from "../../common/Caption";
import Card from "../../common/Card";
import Icon from "../../common/Icon";
import Row from "../../common/Row";

const MARKER_SIZE = 20;
const ICON_BY_STATE = {
	[StepState.DONE]: "checkmark",
	[StepState.ABORTED]: "close",
};

const formatStepTime = (
	t,
	{ phase, occurredAt },
	{ startAt, confirmDeadlineAt },
) => {
	if (occurredAt) return formatClockTime(occurredAt, startAt);
	if (phase === ReservationPhase.CONFIRMED)
		return t("reservationDetail.stepDeadline", {
			time: formatTime(confirmDeadlineAt),
		});
	if (phase === ReservationPhase.CHECKED_IN)
		return `${formatTime(getCheckInOpeningTime(startAt))} – ${formatTime(getNoShowDeadline(startAt))}`;
	return null;
};

/** Half of the line that leads to `step`. Without `step`, it only takes the space. */
const Connector = ({ step }) => {
	const styles = useStyles(createStyles);
	const lineStyle =
		step?.state === StepState.UPCOMING
			? styles.upcomingLine
			: styles.reachedLine;
	return <View style={[styles.connector, step && lineStyle]} />;
};

const ReservationTimeline = ({ reservation, phase: currentPhase }) => {
	const { t } = useTranslation();
	const styles = useStyles(createStyles);
	const steps = listTimelineSteps(reservation, currentPhase);

	const renderStep = (step, index) => {
		const { phase, state } = step;
		const isUpcoming = state === StepState.UPCOMING;
		const label = t(`reservationPhases.${phase}.step`);
		const time = formatStepTime(t, step, reservation);
		return (
			<Row
				key={phase}
				gap="md"
				accessible
				aria-label={[label, t(`reservationDetail.stepStates.${state}`), time]
					.filter(Boolean)
					.join(", ")}
			>
				<View style={styles.markerColumn}>
					<Connector step={index > 0 ? step : undefined} />
					<View style={[styles.marker, styles[state]]}>
						{ICON_BY_STATE[state] && (
							<Icon name={ICON_BY_STATE[state]} size={14} color="surface" />
						)}
					</View>
					<Connector step={steps[index + 1]} />
				</View>
				<Row isFlexible isWrapping style={styles.text}>
					<AppText
						variant={isUpcoming ? "body" : "bodyStrong"}
						color={isUpcoming ? "onSurfaceVariant" : "onSurface"}
					>
						{label}
					</AppText>
					<Caption>{time}</Caption>
				</Row>
			</Row>
		);
	};

	return <Card isList>{steps.map(renderStep)}</Card>;
};

const createStyles = (colors) =>
	StyleSheet.create({
		markerColumn: { alignSelf: "stretch", alignItems: "center" },
		connector: { flex: 1, width: 2 },
		reachedLine: { backgroundColor: colors.primary },
		upcomingLine: { backgroundColor: colors.border },
		marker: {
			width: MARKER_SIZE,
			height: MARKER_SIZE,
			alignItems: "center",
			justifyContent: "center",
			borderRadius: RADIUS.full,
		},
		[StepState.DONE]: { backgroundColor: colors.primary },
		[StepState.CURRENT]: { borderWidth: 6, borderColor: colors.accent },
		[StepState.UPCOMING]: { borderWidth: 2, borderColor: colors.border },
		[StepState.ABORTED]: { backgroundColor: colors.outline },
		text: {
			justifyContent: "space-between",
			columnGap: SPACING.sm,
			paddingVertical: 10,
		},
	});

export default ReservationTimeline;
