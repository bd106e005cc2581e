import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatKrw } from "../../utils/formatters";
import { RADIUS, SPACING, useStyles } from "../../utils/styles/theme";
import AppText from "../common/AppText";
import Badge from "../common/Badge";
import Caption from "../common/Caption";
import Illustration from "../common/Illustration";
import Row from "../common/Row";
import Stack from "../common/Stack";

/** A sold-out item shows a badge in place of `action`. */
const MenuItemRow = ({ menuItem, action }) => {
	const { t } = useTranslation();
	const styles = useStyles(createStyles);
	const { name, priceKrw, available, illustration } = menuItem;

	return (
		<Row gap="md">
			<View style={[styles.thumbnail, !available && styles.soldOut]}>
				<Illustration name={illustration} size={36} />
			</View>
			<Stack isFlexible accessible>
				<AppText
					variant="bodyStrong"
					color={available ? "onSurface" : "onSurfaceVariant"}
				>
					{name}
				</AppText>
				<Caption>{formatKrw(priceKrw)}</Caption>
			</Stack>
			{available ? action : <Badge label={t("common.soldOut")} />}
		</Row>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		thumbnail: {
			padding: SPACING.sm,
			borderRadius: RADIUS.sm,
			backgroundColor: colors.surfaceVariant,
		},
		soldOut: { opacity: 0.4 },
	});

export default MenuItemRow;
