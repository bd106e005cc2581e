import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDeleteSeatAlert } from "../../../queries/seatAlerts";
import { SPACING } from "../../../utils/styles/theme";
import Card from "../../common/Card";
import IconButton from "../../common/IconButton";
import Touchable from "../../common/Touchable";
import VisitSummary from "../VisitSummary";

const SeatAlertCard = ({ seatAlert }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { mutate: deleteAlert, isPending, isSuccess } = useDeleteSeatAlert();
	const isDeleting = isPending || isSuccess;
	const { id, barId, barName, startAt, partySize } = seatAlert;

	const openBar = () =>
		navigation.navigate("BarDetail", {
			barId,
			startAtMs: startAt.getTime(),
			partySize,
		});

	return (
		<Card style={styles.card}>
			<Touchable onPress={openBar} style={styles.barLink}>
				<VisitSummary visit={seatAlert} photoSize={52} />
			</Touchable>
			<IconButton
				icon="trash-outline"
				size={20}
				color={isDeleting ? "border" : "onSurfaceVariant"}
				label={t("seatAlerts.removeFor", { barName })}
				disabled={isDeleting}
				onPress={() => deleteAlert({ seatAlertId: id })}
			/>
		</Card>
	);
};

const styles = StyleSheet.create({
	card: {
		flexDirection: "row",
		alignItems: "center",
		gap: 0,
		paddingRight: SPACING.xs,
	},
	barLink: { flex: 1 },
});

export default SeatAlertCard;
