/** The colours of Seoul's subway signs, keyed by a station's `subwayLines` values. */
export const SUBWAY_LINE_COLORS = {
	1: "#0052A4",
	2: "#00A84D",
	3: "#EF7C1C",
	4: "#00A5DE",
	5: "#996CAC",
	6: "#CD7C2F",
	7: "#747F00",
	8: "#E6186C",
	9: "#BDB092",
};
