import { isHelpCall } from "@hanjari/functions/domain/ownerQueues";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useResolveServiceCall } from "../../../queries/barServiceCalls";
import { useStyles } from "../../../utils/styles/theme";
import Caption from "../../common/Caption";
import Card from "../../common/Card";
import Illustration from "../../common/Illustration";
import Row from "../../common/Row";
import MutationButton from "../MutationButton";
import SeatHeading from "../SeatHeading";
import { fitsSquareTile } from "../TileHeading";
import WaitingTimeBadge from "./WaitingTimeBadge";

// Below this window width, the title needs the space of the illustration.
const MIN_ILLUSTRATED_WIDTH = 340;

/** Other guests can see the counter's phone, so the title of a call for help does not name it. */
const ServiceCallCard = ({ serviceCall }) => {
	const { t } = useTranslation();
	const styles = useStyles(createStyles);
	const resolution = useResolveServiceCall();
	const { id, kind, seatLabel, createdAt } = serviceCall;
	const isHelp = isHelpCall(serviceCall);
	const { width, fontScale } = useWindowDimensions();
	const hasIllustration =
		!isHelp &&
		fitsSquareTile(seatLabel) &&
		width / fontScale >= MIN_ILLUSTRATED_WIDTH;

	return (
		<Card style={isHelp && styles.help}>
			<SeatHeading
				seatLabel={seatLabel}
				leading={hasIllustration && <Illustration name={kind} size={28} />}
				title={
					isHelp ? t("owner.orders.helpTitle") : t(`serviceCallKinds.${kind}`)
				}
				trailing={
					<MutationButton
						label={t("owner.orders.done")}
						isCompact
						mutation={resolution}
						variables={{ serviceCallId: id }}
						style={styles.button}
					/>
				}
			>
				<Row>
					<WaitingTimeBadge since={createdAt} />
				</Row>
			</SeatHeading>
			{isHelp && <Caption>{t("owner.orders.helpHint")}</Caption>}
		</Card>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		help: { boxShadow: `0 0 0 2px ${colors.accent}` },
		button: { minWidth: "26%" },
	});

export default ServiceCallCard;
