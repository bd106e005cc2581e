import { useId } from "react";

const SegmentedControl = ({
	label,
	options,
	getOptionLabel,
	value,
	onChange,
}) => {
	const groupName = useId();

	return (
		<div className="segmented-control" role="radiogroup" aria-label={label}>
			{options.map((option) => (
				<label key={String(option)}>
					<input
						type="radio"
						className="overlay-input"
						name={groupName}
						checked={option === value}
						onChange={() => onChange(option)}
					/>
					{getOptionLabel(option)}
				</label>
			))}
		</div>
	);
};

export default SegmentedControl;
