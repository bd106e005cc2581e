import Icon from "./Icon";

const RadioIcon = ({ isSelected }) => (
	<Icon
		name={isSelected ? "radio-button-on" : "radio-button-off"}
		size={24}
		color={isSelected ? "primary" : "outline"}
	/>
);

export default RadioIcon;
