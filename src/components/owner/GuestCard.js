import { ReservationStatus } from "@hanjari/functions/domain/enums";
import {
	canApplyTransition,
	Transition,
} from "@hanjari/functions/domain/reservationTransitions";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { MIN_TARGET_SIZE } from "../../utils/styles/theme";
import AppText from "../common/AppText";
import Badge from "../common/Badge";
import Card from "../common/Card";
import Row from "../common/Row";
import Touchable from "../common/Touchable";
import MoodPreferenceBadge from "./MoodPreferenceBadge";
import ReservationHeading from "./ReservationHeading";

const TONE_BY_STATUS = {
	[ReservationStatus.REQUESTED]: "primary",
	[ReservationStatus.CONFIRMED]: "success",
	[ReservationStatus.CANCEL_REQUESTED]: "warning",
	[ReservationStatus.CHECKED_IN]: "success",
};

/** A reservation that is not seated yet. With `onCancel`, it offers to cancel where the bar can. */
const GuestCard = ({ reservation, onCancel, children }) => {
	const { t } = useTranslation();
	const { status, guestName } = reservation;
	const canCancel =
		Boolean(onCancel) &&
		canApplyTransition(reservation, Transition.CANCEL_BY_BAR);

	return (
		<Card>
			<ReservationHeading reservation={reservation} />
			<Row gap="md" style={styles.statusRow}>
				<Row gap="xs" isWrapping isFlexible style={styles.badges}>
					<Badge
						label={t(`owner.statuses.${status}`)}
						tone={TONE_BY_STATUS[status]}
					/>
					<MoodPreferenceBadge reservation={reservation} />
				</Row>
				{canCancel && (
					<Touchable
						aria-label={t("owner.cancel.openFor", { guestName })}
						style={styles.cancelButton}
						onPress={() => onCancel(reservation)}
					>
						<AppText
							variant="captionStrong"
							color="onSurfaceVariant"
							style={styles.link}
						>
							{t("owner.cancel.open")}
						</AppText>
					</Touchable>
				)}
			</Row>
			{children}
		</Card>
	);
};

// The cancel button reaches its target size by overlapping the gaps around its row.
const ROW_OVERLAP = 11;

const styles = StyleSheet.create({
	statusRow: { marginVertical: -ROW_OVERLAP },
	badges: { paddingVertical: ROW_OVERLAP },
	cancelButton: {
		minWidth: MIN_TARGET_SIZE,
		minHeight: MIN_TARGET_SIZE,
		alignItems: "flex-end",
		justifyContent: "center",
	},
	link: { textDecorationLine: "underline" },
});

export default GuestCard;
