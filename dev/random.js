import seedrandom from "seedrandom";

/** Returns generators whose sequence depends on `seed` alone. */
export const createRandom = (seed) => {
	const getFraction = seedrandom(String(seed));
	const getFloat = (min, max) => min + getFraction() * (max - min);
	/** Both bounds are inclusive. */
	const getInteger = (min, max) => Math.floor(getFloat(min, max + 1));
	const pickItem = (items) => items[getInteger(0, items.length - 1)];
	return { getFraction, getFloat, getInteger, pickItem };
};
