import { useId } from "react";

/** `options` holds `{ value, label }`. */
const SegmentedControl = ({ label, options, value, onChange }) => {
	const groupName = useId();
	return (
		<div className="segmented-control" role="radiogroup" aria-label={label}>
			{options.map((option) => (
				<label key={String(option.value)}>
					<input
						type="radio"
						className="overlay-input"
						name={groupName}
						checked={option.value === value}
						onChange={() => onChange(option.value)}
					/>
					{option.label}
				</label>
			))}
		</div>
	);
};

export default SegmentedControl;
