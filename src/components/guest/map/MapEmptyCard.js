import { MAX_RADIUS_METERS } from "@hanjari/functions/domain/barList";
import { useTranslation } from "react-i18next";
import { useBarFilter } from "../../../context/guest/BarFilterContext";
import { formatDistance } from "../../../utils/formatters";
import AppText from "../../common/AppText";
import Button from "../../common/Button";
import Caption from "../../common/Caption";
import Illustration from "../../common/Illustration";
import Row from "../../common/Row";
import Stack from "../../common/Stack";
import MapPanel from "./MapPanel";

const MapEmptyCard = () => {
	const { t } = useTranslation();
	const { radiusMeters, setRadiusMeters } = useBarFilter();
	const canWiden = radiusMeters < MAX_RADIUS_METERS;
	const distance = formatDistance(MAX_RADIUS_METERS);

	return (
		<MapPanel>
			<Row gap="md">
				<Illustration name="map" size={44} />
				<Stack isFlexible>
					<AppText variant="bodyStrong">
						{canWiden
							? t("home.emptyTitle")
							: t("home.emptyAtMaxRadiusTitle", { distance })}
					</AppText>
					<Caption>{t("map.emptyMessage")}</Caption>
				</Stack>
			</Row>
			{canWiden && (
				<Button
					label={t("home.widenRadius", { distance })}
					isCompact
					onPress={() => setRadiusMeters(MAX_RADIUS_METERS)}
				/>
			)}
		</MapPanel>
	);
};

export default MapEmptyCard;
