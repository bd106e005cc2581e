import Icon from "./Icon";
import ListRow from "./ListRow";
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
				trailing={
					<Icon
						name={isSelected ? "radio-button-on" : "radio-button-off"}
						size={24}
						color={isSelected ? "primary" : "outline"}
					/>
				}
				onPress={() => onChange(option.value)}
			/>
		);
	};

	return <Stack role="radiogroup">{options.map(renderOption)}</Stack>;
};

export default RadioList;
