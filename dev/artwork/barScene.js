import { range } from "es-toolkit";
import { createRandom } from "../random.js";
import {
	drawBottle,
	drawCocktail,
	drawGlobeLamp,
	drawGlow,
	drawKettle,
	drawLantern,
	drawPendantLamp,
	drawRect,
	drawSakeSet,
	drawStool,
	drawTumbler,
	drawWineGlass,
} from "./shapes.js";

const WIDTH = 1080;
const HEIGHT = 860;
const COUNTER_Y = 620;

const BOTTLE_COLORS = [
	"#D98A2B",
	"#B5482A",
	"#7A2638",
	"#2F7D5B",
	"#C9B458",
	"#E8D3B0",
	"#4F7FAE",
];

const PALETTES = [
	{ wall: "#2A1A10", glow: "#F0A24A", wood: "#8C5A30", floor: "#130A08" },
	{ wall: "#0F2424", glow: "#E3BC6B", wood: "#6F4A2C", floor: "#090F0F" },
	{ wall: "#2C1232", glow: "#E96FA8", wood: "#7C4048", floor: "#130914" },
	{ wall: "#111B36", glow: "#7FA8F0", wood: "#6A5142", floor: "#080B18" },
	{ wall: "#35120F", glow: "#FF8A54", wood: "#94582F", floor: "#160807" },
	{ wall: "#1F2412", glow: "#E9CE7A", wood: "#A17842", floor: "#0D0F08" },
];

const DECOR_BY_FOOD_TYPE = {
	korean: { drawLamp: drawGlobeLamp, drawDrink: drawKettle },
	western: { drawLamp: drawPendantLamp, drawDrink: drawWineGlass },
	japanese: { drawLamp: drawLantern, drawDrink: drawSakeSet },
	asian: { drawLamp: drawLantern, drawDrink: drawCocktail },
	other: { drawLamp: drawPendantLamp, drawDrink: drawTumbler },
};

const drawShelves = (random, palette, left, right) =>
	[350, 520].flatMap((y) => [
		...range(left + 12, right - 44, 58).map((x) =>
			drawBottle({
				x: x + random.getInteger(-4, 4),
				y,
				width: random.getInteger(30, 44),
				height: random.getInteger(88, 136),
				color: random.pickItem(BOTTLE_COLORS),
			}),
		),
		drawRect(left, y, right - left, 12, palette.wood),
		drawRect(left, y + 12, right - left, 4, palette.glow),
	]);

const drawBuilding = (random, x) => {
	const top = random.getInteger(330, 450);
	const litWindows = range(top + 14, 520, 22)
		.flatMap((y) => [
			drawRect(x + 10, y, 9, 10, "#FFD98A"),
			drawRect(x + 30, y, 9, 10, "#FFD98A"),
		])
		.filter(() => random.getFraction() < 0.45);
	return [drawRect(x, top, 50, 536 - top, "#0A0D26"), ...litWindows];
};

const drawCityWindow = (random, palette, left) => [
	drawRect(left - 12, 208, 440, 340, palette.wood, 'rx="6"'),
	drawRect(left, 220, 416, 316, "#232C66"),
	`<circle cx="${left + random.getInteger(50, 160)}" cy="276" r="24" fill="#FFF1CF"/>`,
	...range(left, left + 416, 52).flatMap((x) => drawBuilding(random, x)),
	drawRect(left + 204, 220, 8, 316, palette.wood),
];

const WALL_LAYOUTS = [
	(random, palette) => drawShelves(random, palette, 0, WIDTH),
	(random, palette) => [
		...drawCityWindow(random, palette, 90),
		...drawShelves(random, palette, 580, 1020),
	],
	(random, palette) => drawShelves(random, palette, 150, 930),
	(random, palette) => [
		...drawShelves(random, palette, 60, 500),
		...drawCityWindow(random, palette, 590),
	],
];

/** Returns an SVG of a bar's counter. One `seed` keeps its palette across views. */
export const drawBarScene = ({
	seed,
	foodType,
	viewIndex,
	palette = createRandom(seed).pickItem(PALETTES),
}) => {
	const random = createRandom(`${seed}-${viewIndex}`);
	const { drawLamp, drawDrink } = DECOR_BY_FOOD_TYPE[foodType];
	const layers = [
		drawRect(0, 0, WIDTH, HEIGHT, palette.wall),
		drawGlow(WIDTH / 2, 440, 560),
		...WALL_LAYOUTS[viewIndex % WALL_LAYOUTS.length](random, palette),
		...[220, 540, 860].map((x) => drawLamp(x, 150)),
		drawRect(0, COUNTER_Y, WIDTH, HEIGHT, palette.floor),
		drawRect(0, COUNTER_Y, WIDTH, 42, palette.wood),
		drawRect(0, COUNTER_Y, WIDTH, 5, "#FFF", 'opacity=".25"'),
		drawDrink(WIDTH / 2, COUNTER_Y),
		...[165, 415, 665, 915].map((x) => drawStool(x, 740, palette.wood)),
	];
	return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
	<radialGradient id="glow">
		<stop stop-color="${palette.glow}" stop-opacity=".55"/>
		<stop offset="1" stop-color="${palette.glow}" stop-opacity="0"/>
	</radialGradient>
	${layers.join("")}</svg>`;
};
