import { isEqual, range } from "es-toolkit";

const STEPS_PER_SEGMENT = 12;

const getLength = (from, to) => Math.hypot(to[0] - from[0], to[1] - from[1]);

/**
 * Returns the Bézier control point that leaves `point` for `next`. Its distance
 * is proportional to the segment's length, so a short segment does not loop.
 */
const getControlPoint = (previous, point, next) => {
	const segmentLength = getLength(point, next);
	const scale =
		segmentLength / (getLength(previous, point) + segmentLength) / 3;
	return point.map(
		(value, axis) => value + (next[axis] - previous[axis]) * scale,
	);
};

const getBezierPoint = ([start, startControl, endControl, end], ratio) =>
	start.map(
		(value, axis) =>
			(1 - ratio) ** 3 * value +
			3 * (1 - ratio) ** 2 * ratio * startControl[axis] +
			3 * (1 - ratio) * ratio ** 2 * endControl[axis] +
			ratio ** 3 * end[axis],
	);

/** Returns a smooth path through every one of `points`. A closed path has no corner at its start. */
export const interpolateCurve = (points) => {
	const isClosed = isEqual(points[0], points.at(-1));
	const paddedPoints = isClosed
		? [points.at(-2), ...points, points[1]]
		: [points[0], ...points, points.at(-1)];

	const curvePoints = range(points.length - 1).flatMap((index) => {
		const [previous, start, end, next] = paddedPoints.slice(index, index + 4);
		const bezier = [
			start,
			getControlPoint(previous, start, end),
			getControlPoint(next, end, start),
			end,
		];
		return range(STEPS_PER_SEGMENT).map((step) =>
			getBezierPoint(bezier, step / STEPS_PER_SEGMENT),
		);
	});
	return [...curvePoints, points.at(-1)];
};

/** `type` is LineString or Polygon. */
export const smoothGeometry = ({ type, coordinates }) => ({
	type,
	coordinates:
		type === "Polygon"
			? coordinates.map(interpolateCurve)
			: interpolateCurve(coordinates),
});
