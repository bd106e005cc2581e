import { barPositionSchema } from "@hanjari/functions/domain/bars";
import { CHECK_IN_RADIUS_METERS } from "@hanjari/functions/domain/checkIn";
import { getDistanceMeters } from "@hanjari/functions/domain/distance";
import { findNearestStation } from "@hanjari/functions/domain/stations";
import { useFormikContext } from "formik";
import { lazy, Suspense, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { IoSubwayOutline } from "react-icons/io5";
import { useStations } from "../../queries/stations.js";
import { formatStationName } from "../../utils/formatters.js";
import Card from "../common/Card.jsx";
import ErrorBoundary from "../common/ErrorBoundary.jsx";
import FormField from "../form/FormField.jsx";
import NumberField from "../form/NumberField.jsx";

const PositionMap = lazy(() => import("./PositionMap.jsx"));

const LocationCard = () => {
	const { t } = useTranslation();
	const stations = useStations();
	const { values, setValues } = useFormikContext();
	const { lat, lng } = values;
	const position = useMemo(
		() => (barPositionSchema.isValidSync({ lat, lng }) ? { lat, lng } : null),
		[lat, lng],
	);
	const station = position && findNearestStation(stations, position);

	return (
		<Card
			title={t("barForm.location")}
			description={t("barForm.locationHint", {
				radiusMeters: CHECK_IN_RADIUS_METERS,
			})}
		>
			<div className="field-grid">
				<FormField name="address" label={t("barFields.address")} />
				<FormField
					name="directions"
					label={t("barFields.directions")}
					placeholder={t("barForm.directionsExample")}
				/>
				<NumberField name="lat" label={t("barFields.lat")} step="any" />
				<NumberField name="lng" label={t("barFields.lng")} step="any" />
			</div>
			<div className="map-frame">
				<ErrorBoundary
					fallback={<p className="muted">{t("barForm.mapFailed")}</p>}
				>
					<Suspense fallback={<span className="spinner" />}>
						<PositionMap
							position={position}
							onChange={(newPosition) =>
								setValues({ ...values, ...newPosition })
							}
						/>
					</Suspense>
				</ErrorBoundary>
			</div>
			<p className="media-row muted">
				<IoSubwayOutline aria-hidden />
				{station
					? t("barForm.nearestStation", {
							name: formatStationName(station),
							distanceMeters: Math.round(getDistanceMeters(position, station)),
						})
					: t("barForm.noStation")}
			</p>
		</Card>
	);
};

export default LocationCard;
