// Renders the icon, splash and sign-in images into assets/images.
import sharp from "sharp";
import { drawBarScene } from "./barScene.js";
import { drawRect } from "./shapes.js";

const OUTPUT_DIRECTORY = "assets/images";
const NAVY = "#0A0A3C";

// One stool under one lamp.
const drawLogo = ({ background = "none", lightColor = "#FF6C44", scale = 1 }) =>
	`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">
	${drawRect(0, 0, 1024, 1024, background)}
	<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
		${drawRect(500, 170, 24, 90, "#FFF", 'rx="12"')}
		<circle cx="512" cy="408" r="62" fill="${lightColor}"/>
		<path d="M344 404a168 168 0 0 1 336 0z" fill="#FFF"/>
		${drawRect(352, 572, 320, 84, "#FFF", 'rx="42"')}
		${drawRect(494, 640, 36, 200, "#FFF")}
		${drawRect(412, 820, 200, 36, "#FFF", 'rx="18"')}
	</g></svg>`;

const SVG_BY_FILE_NAME = {
	"icon.png": drawLogo({ background: NAVY }),
	"adaptive-icon.png": drawLogo({ scale: 0.72 }),
	"splash.png": drawLogo({ scale: 1.2 }),
	"notification-icon.png": drawLogo({ lightColor: "#FFF", scale: 1.3 }),
	"sign-in.png": drawBarScene({
		seed: "sign-in",
		foodType: "other",
		viewIndex: 0,
		palette: {
			wall: "#14124A",
			glow: "#FF8A54",
			wood: "#5A3A52",
			floor: "#060626",
		},
	}),
};

for (const [fileName, svg] of Object.entries(SVG_BY_FILE_NAME)) {
	await sharp(Buffer.from(svg)).toFile(`${OUTPUT_DIRECTORY}/${fileName}`);
}
