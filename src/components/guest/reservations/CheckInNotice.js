import { CHECK_IN_RADIUS_METERS } from "@hanjari/functions/domain/checkIn";
import { getCheckInOpeningTime } from "@hanjari/functions/domain/deadlines";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { CheckInFailureReason } from "../../../utils/checkInFailure";
import { formatDistance } from "../../../utils/formatters";
import { formatClockTime } from "../../../utils/reservationText";
import Button from "../../common/Button";
import Caption from "../../common/Caption";
import Notice from "../../common/Notice";
import Stack from "../../common/Stack";

const {
	TOO_EARLY,
	TOO_FAR,
	WEAK_SIGNAL,
	LOCATION_OFF,
	PERMISSION_DENIED,
	APPROXIMATE,
} = CheckInFailureReason;

const ICON_BY_REASON = {
	[TOO_EARLY]: "time",
	[TOO_FAR]: "walk",
	[WEAK_SIGNAL]: "radio",
	[LOCATION_OFF]: "location",
	[PERMISSION_DENIED]: "location",
	[APPROXIMATE]: "locate",
};
const REASONS_FIXED_IN_SETTINGS = [PERMISSION_DENIED, APPROXIMATE];

const CheckInNotice = ({
	failure: { reason, distanceMeters = 0 },
	startAt,
	now,
}) => {
	const { t } = useTranslation();
	const values = {
		time: formatClockTime(getCheckInOpeningTime(startAt), now),
		radius: formatDistance(CHECK_IN_RADIUS_METERS),
		distance: formatDistance(distanceMeters),
	};

	return (
		<Stack gap="sm">
			<Notice
				tone={reason === TOO_EARLY ? "primary" : "warning"}
				icon={ICON_BY_REASON[reason]}
				title={t(`checkIn.failures.${reason}.title`, values)}
				message={t(`checkIn.failures.${reason}.message`, values)}
			/>
			{REASONS_FIXED_IN_SETTINGS.includes(reason) && (
				<Button
					label={t("common.openSettings")}
					icon="settings-outline"
					variant="secondary"
					isCompact
					onPress={() => Linking.openSettings()}
				/>
			)}
			{reason !== TOO_EARLY && (
				<Caption align="center">{t("checkIn.staffHint")}</Caption>
			)}
		</Stack>
	);
};

export default CheckInNotice;
