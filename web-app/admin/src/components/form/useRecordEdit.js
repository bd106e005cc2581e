import { pickChanges } from "@hanjari/functions/domain/edits";
import { pick } from "es-toolkit";
import { useState } from "react";

/**
 * Prepares the form of `record`, or of a new one when it is undefined. A new
 * record keeps its `id` across attempts, so a retry never creates it twice.
 */
export const useRecordEdit = (record, emptyValues) => {
	const [id] = useState(() => record?.id ?? crypto.randomUUID());
	const storedValues = record
		? pick(record, Object.keys(emptyValues))
		: emptyValues;
	const [initialValues, setInitialValues] = useState(storedValues);
	const isNew = !record;

	return {
		id,
		storedValues,
		initialValues,
		setInitialValues,
		toEdit: (values) => ({
			isNew,
			changes: isNew ? values : pickChanges(initialValues, values),
		}),
	};
};
