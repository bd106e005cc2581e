import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatKrw, formatNumber } from "../../../utils/formatters";
import AppText from "../../common/AppText";
import Card from "../../common/Card";
import Meter from "../../common/Meter";
import Row from "../../common/Row";
import SectionTitle from "../../common/SectionTitle";
import Stack from "../../common/Stack";

const TopItemsCard = ({ topItems }) => {
	const { t } = useTranslation();
	return (
		<Card>
			<SectionTitle>{t("owner.sales.topItems")}</SectionTitle>
			{topItems.map(({ menuItemId, name, qty, salesKrw }, index) => (
				<Row key={menuItemId} gap="md" accessible>
					<AppText variant="subtitle" color="primary" style={styles.rank}>
						{index + 1}
					</AppText>
					<Stack gap="xs" isFlexible>
						<AppText>{name}</AppText>
						<Meter ratio={qty / topItems[0].qty} />
					</Stack>
					<Stack style={styles.figures}>
						<AppText variant="bodyStrong">
							{t("owner.sales.sold", { quantity: formatNumber(qty) })}
						</AppText>
						<AppText variant="small" color="onSurfaceVariant">
							{formatKrw(salesKrw)}
						</AppText>
					</Stack>
				</Row>
			))}
		</Card>
	);
};

const styles = StyleSheet.create({
	rank: { fontVariant: ["tabular-nums"] },
	figures: { minWidth: 78, alignItems: "flex-end" },
});

export default TopItemsCard;
