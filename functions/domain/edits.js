import { intersection, isEqual, pickBy, union } from "es-toolkit";
import { array, boolean, lazy, object } from "yup";
import { idSchema } from "./schemas.js";

// An edit carries only what the operator changed, so that saving it keeps
// whatever an owner, a guest or another operator changed in the meantime.

const MAX_ORDERED_ID_COUNT = 1000;

export const pickChanges = (initialValues, values) =>
	pickBy(values, (value, name) => !isEqual(value, initialValues[name]));

/** `changes` holds every field of `recordSchema` when `isNew`, and otherwise any of them. */
export const createEditSchema = (recordSchema) =>
	object({
		isNew: boolean().strict(),
		changes: lazy((changes, { parent }) => {
			const fieldNames = Object.keys(recordSchema.fields).filter(
				(name) => parent.isNew || changes?.[name] !== undefined,
			);
			return recordSchema.pick(fieldNames).default(undefined).required();
		}),
	});

export const idOrderSchema = array(idSchema)
	.required()
	.max(MAX_ORDERED_ID_COUNT);

/** Sorts `currentIds` as in `requestedIds`; ids that the request lacks go last. */
export const reorderIds = (currentIds, requestedIds) =>
	union(intersection(requestedIds, currentIds), currentIds);
