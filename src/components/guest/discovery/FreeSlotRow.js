import { FREE_SLOT_COUNT } from "@hanjari/functions/domain/barList";
import { useNavigation } from "@react-navigation/native";
import { range } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatTime } from "../../../utils/formatters";
import { RADIUS, SPACING, useStyles } from "../../../utils/styles/theme";
import AppText from "../../common/AppText";
import Caption from "../../common/Caption";
import Row from "../../common/Row";
import Skeleton from "../../common/Skeleton";
import Touchable from "../../common/Touchable";

const SLOT_WIDTH = 48;
const SLOT_HEIGHT = 32;
const HIT_SLOP = { top: 6, bottom: 6 };

/** `freeSlots` is null while it loads. */
const FreeSlotRow = ({ bar, freeSlots }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const styles = useStyles(createStyles);

	if (freeSlots === null) {
		return (
			<Row style={styles.row}>
				{range(FREE_SLOT_COUNT).map((index) => (
					<Skeleton
						key={index}
						width={SLOT_WIDTH}
						height={SLOT_HEIGHT}
						style={styles.cell}
					/>
				))}
			</Row>
		);
	}

	if (freeSlots.length === 0) {
		return (
			<Caption style={styles.message}>
				{bar.isAcceptingRequests
					? t("barCard.noFreeSlots")
					: t("barCard.requestsPaused")}
			</Caption>
		);
	}

	return (
		<Row isWrapping style={styles.row}>
			{freeSlots.map((slot) => (
				<Touchable
					key={slot.getTime()}
					aria-label={t("barCard.freeSlot", {
						barName: bar.name,
						time: formatTime(slot),
					})}
					hitSlop={HIT_SLOP}
					onPress={() =>
						navigation.navigate("BarDetail", {
							barId: bar.id,
							startAtMs: slot.getTime(),
						})
					}
					style={[styles.cell, styles.slot]}
				>
					<AppText variant="captionStrong" color="primary">
						{formatTime(slot)}
					</AppText>
				</Touchable>
			))}
		</Row>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		// The padding keeps each hit slop inside its parent, where touches reach it.
		row: { gap: 6, paddingVertical: 6, marginBottom: -6 },
		message: { marginTop: SPACING.sm, marginBottom: SPACING.xs },
		cell: { flexGrow: 1, maxWidth: 64 },
		slot: {
			minWidth: SLOT_WIDTH,
			minHeight: SLOT_HEIGHT,
			alignItems: "center",
			justifyContent: "center",
			paddingHorizontal: SPACING.xs / 2,
			borderRadius: RADIUS.sm,
			backgroundColor: colors.primaryContainer,
		},
	});

export default FreeSlotRow;
