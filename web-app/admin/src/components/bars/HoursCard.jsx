import { sortBy } from "es-toolkit";
import { useField } from "formik";
import { useTranslation } from "react-i18next";
import Card from "../common/Card.jsx";
import { useFieldError } from "../form/useFieldError.js";
import DailyHoursFields from "./DailyHoursFields.jsx";

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

const HoursCard = () => {
	const { t } = useTranslation();
	const [{ value: openingHours }, , { setValue }] = useField("openingHours");
	const errorMessage = useFieldError("openingHours");

	const setDayOpen = (weekday, isOpen) => {
		const otherDays = openingHours.filter((hours) => hours.weekday !== weekday);
		const addedDay = { opens: "", closes: "", ...otherDays[0], weekday };
		setValue(
			isOpen ? sortBy([...otherDays, addedDay], ["weekday"]) : otherDays,
		);
	};

	const copyToOpenDays = ({ opens, closes }) =>
		setValue(openingHours.map(({ weekday }) => ({ weekday, opens, closes })));

	const renderDay = (weekday) => {
		const index = openingHours.findIndex((hours) => hours.weekday === weekday);
		const hours = openingHours[index];
		return (
			<div key={weekday} className="hours-row">
				<label className="checkbox">
					<input
						type="checkbox"
						checked={Boolean(hours)}
						aria-invalid={Boolean(errorMessage)}
						onChange={({ target }) => setDayOpen(weekday, target.checked)}
					/>
					{t(`weekdays.${weekday}`)}
				</label>
				{hours ? (
					<DailyHoursFields
						name={`openingHours[${index}]`}
						hours={hours}
						onCopy={copyToOpenDays}
					/>
				) : (
					<span className="muted">{t("barForm.closed")}</span>
				)}
			</div>
		);
	};

	return (
		<Card title={t("barForm.hours")} description={t("barForm.hoursHint")}>
			<div>{WEEKDAYS_FROM_MONDAY.map(renderDay)}</div>
			{errorMessage && (
				<p className="field-error" role="alert">
					{errorMessage}
				</p>
			)}
		</Card>
	);
};

export default HoursCard;
