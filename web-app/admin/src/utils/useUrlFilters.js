import { isValidDate } from "@hanjari/functions/domain/seoulTime";
import { mapValues, omitBy } from "es-toolkit";
import { useSearchParams } from "react-router";

export const TEXT_FILTER = { defaultValue: "", isValid: () => true };

/** The first of `values` is the default. */
export const createChoiceFilter = (values) => ({
	defaultValue: values[0],
	isValid: (value) => values.includes(value),
});

export const createDateFilter = (defaultValue) => ({
	defaultValue,
	isValid: isValidDate,
});

/** Keeps a page's filters in the URL, so that Back and a reload restore them. */
export const useUrlFilters = (filterByName) => {
	const [searchParams, setSearchParams] = useSearchParams();
	const values = mapValues(filterByName, ({ defaultValue, isValid }, name) => {
		const value = searchParams.get(name);
		return value !== null && isValid(value) ? value : defaultValue;
	});

	const changeValues = (changes) =>
		setSearchParams(
			omitBy(
				{ ...values, ...changes },
				(value, name) => value === filterByName[name].defaultValue,
			),
			{ replace: true },
		);
	return [values, changeValues];
};
