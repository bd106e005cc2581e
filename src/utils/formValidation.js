import { ValidationError } from "yup";
import i18n from "../config/i18n";

const getFieldMessage = ({ type, params }) => {
	const rule = params.minLength === 1 ? "required" : type;
	return i18n.t([`validation.${rule}`, "validation.required"], {
		replace: params,
	});
};

/** Returns Formik's `errors`, in the user's words, from a schema that the server also uses. */
export const getFormErrors = (schema, values) => {
	try {
		schema.validateSync(values, { abortEarly: false });
		return {};
	} catch (error) {
		if (!(error instanceof ValidationError)) throw error;
		return Object.fromEntries(
			error.inner.map((failure) => [failure.path, getFieldMessage(failure)]),
		);
	}
};
