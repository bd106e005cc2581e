import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useBarFilter } from "../../../context/guest/BarFilterContext";
import { formatStationName } from "../../../utils/formatters";
import { SPACING } from "../../../utils/styles/theme";
import Row from "../../common/Row";
import Skeleton from "../../common/Skeleton";
import NotificationButton from "../notifications/NotificationButton";
import StationChip from "./StationChip";

const MAX_HEADLINE_LENGTH = 17;

const HomeHeader = () => {
	// formatStationName depends on the language.
	useTranslation();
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
				<Skeleton width={160} height={26} />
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
