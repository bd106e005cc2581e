import { attemptAsync } from "es-toolkit";
import { setIn, useFormik } from "formik";
import { listValidationFailures } from "../../utils/validation.js";

/**
 * A Formik form that validates with the server's `schema`. `saveValues` runs a
 * mutation, whose error the caller shows; `onSaved` follows its success.
 */
export const useSchemaForm = ({ schema, initialValues, saveValues, onSaved }) =>
	useFormik({
		initialValues,
		// From the right, so that a field keeps its first failure.
		validate: (values) =>
			listValidationFailures(schema, values).reduceRight(
				(errors, { path, ...failure }) => setIn(errors, path, failure),
				{},
			),
		onSubmit: async (values) => {
			const [error] = await attemptAsync(() => saveValues(values));
			if (!error) onSaved();
		},
	});
