import { useEffect, useState } from "react";

const DEBOUNCE_MS = 300;

/** Returns the props of an input that calls `onChange` once typing pauses on complete text. */
export const useDebouncedInput = ({
	value,
	onChange,
	isComplete = () => true,
}) => {
	const [text, setText] = useState(value);
	const [sentText, setSentText] = useState(value);
	const [previousValue, setPreviousValue] = useState(value);

	// The echo of sent text must not replace what was typed since.
	if (value !== previousValue) {
		setPreviousValue(value);
		setSentText(value);
		if (value !== sentText) setText(value);
	}

	const shouldSend = text !== sentText && isComplete(text);
	useEffect(() => {
		if (!shouldSend) return;
		const timer = setTimeout(() => {
			setSentText(text);
			onChange(text);
		}, DEBOUNCE_MS);
		return () => clearTimeout(timer);
	}, [shouldSend, text, onChange]);

	return { value: text, onChange: (event) => setText(event.target.value) };
};
