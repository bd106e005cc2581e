import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useMenuItemAvailabilityToggle } from "../../../queries/barSettings";
import { formatKrw } from "../../../utils/formatters";
import AppText from "../../common/AppText";
import Badge from "../../common/Badge";
import Caption from "../../common/Caption";
import Card from "../../common/Card";
import Illustration from "../../common/Illustration";
import Row from "../../common/Row";
import SectionTitle from "../../common/SectionTitle";
import Stack from "../../common/Stack";
import Toggle from "../../common/Toggle";

const AvailabilityRow = ({ menuItem }) => {
	const { t } = useTranslation();
	const {
		value: isAvailable,
		isSaving,
		setValue,
	} = useMenuItemAvailabilityToggle(menuItem);

	return (
		<Row gap="md" style={styles.row}>
			<Illustration name={menuItem.illustration} size={36} />
			<Stack isFlexible>
				<AppText
					variant="bodyStrong"
					color={isAvailable ? "onSurface" : "onSurfaceVariant"}
				>
					{menuItem.name}
				</AppText>
				<Row gap="sm" isWrapping>
					<Caption>{formatKrw(menuItem.priceKrw)}</Caption>
					{!isAvailable && <Badge label={t("common.soldOut")} tone="error" />}
				</Row>
			</Stack>
			<Toggle
				label={t("owner.menu.available", { name: menuItem.name })}
				value={isAvailable}
				disabled={isSaving}
				onValueChange={setValue}
			/>
		</Row>
	);
};

const MenuCategoryCard = ({ category, menuItems }) => {
	const { t } = useTranslation();
	return (
		<Card>
			<SectionTitle>{t(`menuCategories.${category}`)}</SectionTitle>
			{menuItems.map((menuItem) => (
				<AvailabilityRow key={menuItem.id} menuItem={menuItem} />
			))}
		</Card>
	);
};

const styles = StyleSheet.create({ row: { minHeight: 48 } });

export default MenuCategoryCard;
