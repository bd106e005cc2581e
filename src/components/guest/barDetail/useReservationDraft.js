import { getBusinessDate } from "@hanjari/functions/domain/openingHours";
import {
	getFreeSeatCount,
	listSeatDayIds,
	PARTY_SIZES,
} from "@hanjari/functions/domain/seats";
import { listBookableDates, listSlots } from "@hanjari/functions/domain/slots";
import { useState } from "react";
import { useNow } from "../../../queries/clock";
import { useSeatDays } from "../../../queries/seatDays";

const findDefaultDate = (bar, dates, now) =>
	dates.find((date) => listSlots(bar, date, now).length > 0) ?? dates[0];

/**
 * The guest's choices on Bar detail. Each of `slots` is `{ startAt,
 * freeSeatCount, isFull }`. `selectedSlot` is undefined until a time is chosen,
 * and again once that time can no longer be booked.
 */
export const useReservationDraft = (bar, initialValues) => {
	const now = useNow();
	const [startAtMs, setStartAtMs] = useState(initialValues.startAtMs);
	const [chosenDate, setChosenDate] = useState(() =>
		startAtMs ? getBusinessDate(bar, new Date(startAtMs)) : null,
	);
	const [partySize, setPartySize] = useState(
		initialValues.partySize ?? PARTY_SIZES[0],
	);
	const [moodPreference, setMoodPreference] = useState(null);

	const dates = listBookableDates(bar, now);
	const date = dates.includes(chosenDate)
		? chosenDate
		: findDefaultDate(bar, dates, now);
	const startTimes = listSlots(bar, date, now);
	const seatDaysQuery = useSeatDays(listSeatDayIds(bar.id, startTimes));

	const slots = startTimes.map((startAt) => {
		const freeSeatCount = getFreeSeatCount(
			bar,
			seatDaysQuery.data ?? [],
			startAt,
		);
		return { startAt, freeSeatCount, isFull: freeSeatCount < partySize };
	});

	return {
		now,
		dates,
		date,
		selectDate: setChosenDate,
		seatDaysQuery,
		slots,
		selectedSlot: slots.find(({ startAt }) => startAt.getTime() === startAtMs),
		selectSlot: ({ startAt }) => setStartAtMs(startAt.getTime()),
		partySize,
		setPartySize,
		moodPreference,
		setMoodPreference,
	};
};
