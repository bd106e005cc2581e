import ListRow from "./ListRow";
import RadioIcon from "./RadioIcon";
import Stack from "./Stack";

/** `options` is an array of `{ value, label }`. */
const RadioList = ({ options, value, onChange }) => {
	const renderOption = (option) => {
		const isSelected = option.value === value;
		return (
			<ListRow
				key={option.label}
				role="radio"
				aria-checked={isSelected}
				title={option.label}
				trailing={<RadioIcon isSelected={isSelected} />}
				onPress={() => onChange(option.value)}
			/>
		);
	};

	return <Stack role="radiogroup">{options.map(renderOption)}</Stack>;
};

export default RadioList;
