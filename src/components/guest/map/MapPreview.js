import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, StyleSheet } from "react-native";
import AppText from "../../common/AppText";
import Divider from "../../common/Divider";
import IconButton from "../../common/IconButton";
import Row from "../../common/Row";
import BarCard from "../discovery/BarCard";
import MapPanel from "./MapPanel";

/** The card of `bar`, with a pager when `bars` has others at the same point. */
const MapPreview = ({ bar, bars, onChangeBar, onClose }) => {
	const { t } = useTranslation();
	const barIndex = bars.indexOf(bar);

	useFocusEffect(
		useCallback(() => {
			const subscription = BackHandler.addEventListener(
				"hardwareBackPress",
				() => {
					onClose();
					return true;
				},
			);
			return () => subscription.remove();
		}, [onClose]),
	);

	return (
		<MapPanel style={styles.panel}>
			<BarCard key={bar.id} bar={bar} />
			{bars.length > 1 && (
				<>
					<Divider />
					<Row>
						<IconButton
							icon="chevron-back"
							size={20}
							label={t("map.previousBar")}
							onPress={() => onChangeBar(bars.at(barIndex - 1))}
						/>
						<AppText
							variant="captionStrong"
							align="center"
							style={styles.pageLabel}
						>
							{t("map.barPage", {
								barNumber: barIndex + 1,
								barCount: bars.length,
							})}
						</AppText>
						<IconButton
							icon="chevron-forward"
							size={20}
							label={t("map.nextBar")}
							onPress={() => onChangeBar(bars[(barIndex + 1) % bars.length])}
						/>
					</Row>
				</>
			)}
		</MapPanel>
	);
};

const styles = StyleSheet.create({
	panel: { gap: 0, paddingHorizontal: 0, paddingVertical: 0 },
	pageLabel: { flex: 1 },
});

export default MapPreview;
