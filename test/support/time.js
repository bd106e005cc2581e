import { toInstant } from "../../functions/domain/seoulTime.js";

export const FRIDAY = "2027-01-15";
export const SATURDAY = "2027-01-16";

/** Returns the instant of "HH:mm" or "HH:mm:ss" on FRIDAY in Seoul. */
export const getFridayTime = (time) => toInstant(FRIDAY, time);

export const getSaturdayTime = (time) => toInstant(SATURDAY, time);

export const DEFAULT_NOW = getFridayTime("17:00");
