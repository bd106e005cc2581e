import { isClosingNextDay } from "@hanjari/functions/domain/openingHours";
import { useTranslation } from "react-i18next";
import { IoCopyOutline } from "react-icons/io5";
import Badge from "../common/Badge.jsx";
import IconButton from "../common/IconButton.jsx";
import FormField from "../form/FormField.jsx";

const DailyHoursFields = ({ name, hours, onCopy }) => {
	const { t } = useTranslation();
	const { weekday, opens, closes } = hours;
	const day = t(`weekdays.${weekday}`);

	return (
		<>
			<FormField
				name={`${name}.opens`}
				type="time"
				label={t("barForm.opens", { day })}
				isLabelHidden
			/>
			<FormField
				name={`${name}.closes`}
				type="time"
				label={t("barForm.closes", { day })}
				isLabelHidden
			/>
			<span>
				{closes && isClosingNextDay(hours) && (
					<Badge tone="primary">
						{t(opens === closes ? "barForm.allDay" : "barForm.nextDay")}
					</Badge>
				)}
			</span>
			<IconButton
				icon={IoCopyOutline}
				label={t("barForm.copyHours", { day })}
				onClick={() => onCopy(hours)}
			/>
		</>
	);
};

export default DailyHoursFields;
