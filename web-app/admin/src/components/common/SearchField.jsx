import { IoSearch } from "react-icons/io5";
import { useDebouncedInput } from "../../utils/useDebouncedInput.js";

const SearchField = ({ label, value, onChange }) => {
	const inputProps = useDebouncedInput({ value, onChange });
	return (
		<div className="search-field">
			<IoSearch aria-hidden />
			<input
				type="search"
				aria-label={label}
				placeholder={label}
				{...inputProps}
			/>
		</div>
	);
};

export default SearchField;
