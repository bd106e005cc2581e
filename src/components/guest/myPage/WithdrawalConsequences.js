import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import AppText from "../../common/AppText";
import Caption from "../../common/Caption";
import Card from "../../common/Card";
import Illustration from "../../common/Illustration";
import Stack from "../../common/Stack";

const Consequence = ({ illustration, title, message }) => (
	<Card accessible style={styles.card}>
		<Illustration name={illustration} size={40} />
		<Stack gap="xs" isFlexible>
			<AppText variant="bodyStrong">{title}</AppText>
			<Caption>{message}</Caption>
		</Stack>
	</Card>
);

/** `points` is the formatted balance that will be forfeited. */
const WithdrawalConsequences = ({ points, reservationCount }) => {
	const { t } = useTranslation();
	return (
		<>
			<Consequence
				illustration="coin"
				title={t("withdrawal.pointsTitle", { points })}
				message={t("withdrawal.pointsMessage")}
			/>
			{reservationCount > 0 && (
				<Consequence
					illustration="calendar"
					title={t("withdrawal.reservationsTitle", { count: reservationCount })}
					message={t("withdrawal.reservationsMessage")}
				/>
			)}
			<Consequence
				illustration="idCard"
				title={t("withdrawal.erasureTitle")}
				message={t("withdrawal.erasureMessage")}
			/>
			<Consequence
				illustration="hourglass"
				title={t("withdrawal.noShowsTitle")}
				message={t("withdrawal.noShowsMessage")}
			/>
		</>
	);
};

const styles = StyleSheet.create({
	card: { flexDirection: "row" },
});

export default WithdrawalConsequences;
