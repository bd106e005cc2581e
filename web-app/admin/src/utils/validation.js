import { pick } from "es-toolkit";
import { ValidationError } from "yup";

const PRESENCE_TYPES = ["nullable", "optionality", "minLength"];

/** Returns `{ path, rule, params }` for each test of `schema` that `values` fails. */
export const listValidationFailures = (schema, values) => {
	try {
		schema.validateSync(values, { abortEarly: false });
		return [];
	} catch (error) {
		if (!(error instanceof ValidationError)) throw error;
		return error.inner.map(({ path, type, params }) => ({
			path,
			rule: PRESENCE_TYPES.includes(type) ? "required" : type,
			params: pick(params, ["min", "max", "maxLength"]),
		}));
	}
};
