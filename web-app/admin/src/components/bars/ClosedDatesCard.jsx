import { dropPastClosedDates } from "@hanjari/functions/domain/bars";
import { isValidDate } from "@hanjari/functions/domain/seoulTime";
import { union, without } from "es-toolkit";
import { useField } from "formik";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IoAdd, IoClose } from "react-icons/io5";
import { useNow, useToday } from "../../queries/clock.js";
import { formatDate } from "../../utils/formatters.js";
import Button from "../common/Button.jsx";
import Card from "../common/Card.jsx";
import IconButton from "../common/IconButton.jsx";

const ClosedDatesCard = () => {
	const { t } = useTranslation();
	const today = useToday();
	const [{ value: closedDates }, , { setValue }] = useField("closedDates");
	const [newDate, setNewDate] = useState("");
	const visibleDates = dropPastClosedDates(closedDates, useNow());
	const canAddDate = isValidDate(newDate) && newDate >= today;

	const addDate = () => {
		if (!canAddDate) return;
		setValue(union(closedDates, [newDate]).sort());
		setNewDate("");
	};

	// Enter would otherwise save the bar without the typed date.
	const handleKeyDown = (event) => {
		if (event.key !== "Enter") return;
		event.preventDefault();
		addDate();
	};

	// So would a click on Save, if leaving the field and its button did not add it.
	const handleBlur = ({ currentTarget, relatedTarget }) => {
		if (!currentTarget.contains(relatedTarget)) addDate();
	};

	return (
		<Card
			title={t("barForm.closedDates")}
			description={t("barForm.closedDatesHint")}
		>
			<div className="row" onBlur={handleBlur}>
				<input
					type="date"
					aria-label={t("barForm.newClosedDate")}
					min={today}
					value={newDate}
					onChange={({ target }) => setNewDate(target.value)}
					onKeyDown={handleKeyDown}
				/>
				<Button icon={IoAdd} isDisabled={!canAddDate} onClick={addDate}>
					{t("barForm.addClosedDate")}
				</Button>
			</div>
			{visibleDates.length > 0 && (
				<ul className="row">
					{visibleDates.map((date) => (
						<li key={date} className="chip">
							{formatDate(date)}
							<IconButton
								icon={IoClose}
								label={t("common.deleteNamed", { name: formatDate(date) })}
								onClick={() => setValue(without(closedDates, date))}
							/>
						</li>
					))}
				</ul>
			)}
		</Card>
	);
};

export default ClosedDatesCard;
