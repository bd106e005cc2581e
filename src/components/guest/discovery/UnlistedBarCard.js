import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import BarPhoto from "../../common/BarPhoto";
import Card from "../../common/Card";
import ListRow from "../../common/ListRow";
import WishlistButton from "../WishlistButton";

/** A saved bar that has left the catalog. Its entry stays, since the bar may return. */
const UnlistedBarCard = ({ barId }) => {
	const { t } = useTranslation();
	return (
		<Card isList style={styles.card}>
			<ListRow
				leading={<BarPhoto photoId={null} size={44} />}
				title={t("wishlist.unlistedTitle")}
				subtitle={t("wishlist.unlistedMessage")}
				trailing={<WishlistButton barId={barId} />}
			/>
		</Card>
	);
};

const styles = StyleSheet.create({
	card: { paddingRight: 0 },
});

export default UnlistedBarCard;
