import { SUBWAY_LINE_COLORS } from "@hanjari/functions/domain/subwayLines";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "../../../utils/styles/theme";
import AppText from "../../common/AppText";
import Row from "../../common/Row";

// White on the gold of line 9 is unreadable.
const DARK_TEXT_LINE = "9";

const SubwayLineBadges = ({ station }) => {
	const { t } = useTranslation();
	return (
		<Row gap="xs">
			{station.subwayLines.map((subwayLine) => (
				<View
					key={subwayLine}
					style={[
						styles.badge,
						{ backgroundColor: SUBWAY_LINE_COLORS[subwayLine] },
					]}
				>
					<AppText
						variant="smallStrong"
						color={
							subwayLine === DARK_TEXT_LINE ? "brandBackground" : "onBrand"
						}
						aria-label={t("stationPicker.subwayLine", { subwayLine })}
					>
						{subwayLine}
					</AppText>
				</View>
			))}
		</Row>
	);
};

const styles = StyleSheet.create({
	badge: {
		minWidth: 22,
		minHeight: 22,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.full,
	},
});

export default SubwayLineBadges;
