import { getIn, useFormikContext } from "formik";
import { getValidationMessage } from "../../utils/errors.js";

/** Returns the field's message, once the operator has tried to save. */
export const useFieldError = (name) => {
	const { errors, submitCount } = useFormikContext();
	const failure = getIn(errors, name);
	return submitCount > 0 && failure?.rule
		? getValidationMessage(failure)
		: null;
};
