import { isValidDate, toSeoulDate } from "./seoulTime.js";

const ADULT_AGE = 19;

const EARLIEST_BIRTH_DATE = "1900-01-01";
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
const SEPARATED_DATE = /^(\d{4})[-./년\s]+(\d{1,2})[-./월\s]+(\d{1,2})[.일]?$/;

const getYear = (date) => Number(date.slice(0, 4));

/** Korean law counts by year: a person is an adult from 1 January of the year they turn 19. */
export const getLatestAdultBirthYear = (now) =>
	getYear(toSeoulDate(now)) - ADULT_AGE;

/** `birthDate` is null for an account that never passed the age gate. */
export const isAdult = (birthDate, now) =>
	birthDate !== null && getYear(birthDate) <= getLatestAdultBirthYear(now);

/** Returns typed text as "YYYY-MM-DD", or null for an impossible or future date. */
export const parseBirthDate = (text, now) => {
	const typedDate = text.normalize("NFKC").trim();
	const match = COMPACT_DATE.exec(typedDate) ?? SEPARATED_DATE.exec(typedDate);
	if (!match) return null;

	const date = match
		.slice(1)
		.map((part) => part.padStart(2, "0"))
		.join("-");
	const isInRange = date >= EARLIEST_BIRTH_DATE && date <= toSeoulDate(now);
	return isValidDate(date) && isInRange ? date : null;
};
