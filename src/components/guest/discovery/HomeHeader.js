import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useBarFilter } from "../../../context/guest/BarFilterContext";
import { formatStationName } from "../../../utils/formatters";
import { SPACING } from "../../../utils/styles/theme";
import AppText from "../../common/AppText";
import Row from "../../common/Row";
import NotificationButton from "../notifications/NotificationButton";
import StationChip from "./StationChip";

const MAX_HEADLINE_LENGTH = 17;

const HomeHeader = () => {
	const { t } = useTranslation();
	const { station } = useBarFilter();

	return (
		<Row gap="sm" style={styles.header}>
			{station ? (
				<StationChip
					station={station}
					variant={
						formatStationName(station).length > MAX_HEADLINE_LENGTH
							? "subtitle"
							: "headline"
					}
				/>
			) : (
				<AppText variant="headline" role="heading">
					{t("common.appName")}
				</AppText>
			)}
			<NotificationButton />
		</Row>
	);
};

const styles = StyleSheet.create({
	header: {
		minHeight: 48,
		justifyContent: "space-between",
		paddingLeft: SPACING.gutter,
		paddingRight: SPACING.sm,
	},
});

export default HomeHeader;
