import { isValidDate } from "@hanjari/functions/domain/seoulTime";
import { useDebouncedInput } from "../../utils/useDebouncedInput.js";

// A year that is being typed passes through 0002, 0020 and 0202.
const MIN_DATE = "2000-01-01";
const MAX_DATE = "2099-12-31";

const isCompleteDate = (text) => isValidDate(text) && text >= MIN_DATE;

const DateFilter = ({ label, value, onChange }) => {
	const inputProps = useDebouncedInput({
		value,
		onChange,
		isComplete: isCompleteDate,
	});
	return (
		<input
			type="date"
			aria-label={label}
			min={MIN_DATE}
			max={MAX_DATE}
			required
			{...inputProps}
		/>
	);
};

export default DateFilter;
