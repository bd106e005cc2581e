// SVG fragments of a bar's interior. `y` is the surface that a thing stands on
// or hangs from.

export const drawRect = (x, y, width, height, fill, attributes = "") =>
	`<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" ${attributes}/>`;

export const drawGlow = (x, y, radius) =>
	`<circle cx="${x}" cy="${y}" r="${radius}" fill="url(#glow)"/>`;

export const drawBottle = ({ x, y, width, height, color }) => {
	const bodyTop = y - height * 0.7;
	const neckX = x + width * 0.34;
	return [
		drawRect(neckX, y - height, width * 0.32, height * 0.4, color, 'rx="3"'),
		drawRect(
			neckX,
			y - height,
			width * 0.32,
			10,
			"#000",
			'rx="2" opacity=".35"',
		),
		drawRect(x, bodyTop, width, height * 0.7, color, `rx="${width * 0.24}"`),
		drawRect(
			x + width * 0.14,
			y - height * 0.44,
			width * 0.72,
			height * 0.26,
			"#FBEFD9",
			'rx="2" opacity=".85"',
		),
		drawRect(
			x + width * 0.16,
			bodyTop + 8,
			3,
			height * 0.14,
			"#FFF",
			'rx="1.5" opacity=".4"',
		),
	].join("");
};

export const drawPendantLamp = (x, y) =>
	`${drawGlow(x, y + 40, 210)}${drawRect(x - 1.5, 0, 3, y - 40, "#0B0909")}
	<circle cx="${x}" cy="${y}" r="17" fill="#FFF6D8"/>
	<path d="M${x - 54} ${y}a54 54 0 0 1 108 0z" fill="#0F0C0D"/>`;

export const drawLantern = (x, y) => {
	const ribs = [-30, -10, 10, 30].map((offset) =>
		drawRect(x - 36, y - 20 + offset, 72, 2, "#9E2A1B", 'opacity=".4"'),
	);
	return `${drawGlow(x, y, 210)}${drawRect(x - 1.5, 0, 3, y - 60, "#0B0909")}
	${drawRect(x - 20, y - 80, 40, 120, "#17100E", 'rx="4"')}
	<ellipse cx="${x}" cy="${y - 20}" rx="45" ry="53" fill="#E8553A"/>
	<ellipse cx="${x}" cy="${y - 20}" rx="24" ry="40" fill="#FFB071" opacity=".6"/>${ribs.join("")}`;
};

export const drawGlobeLamp = (x, y) =>
	`${drawGlow(x, y - 10, 230)}${drawRect(x - 1.5, 0, 3, y - 40, "#B98B4A")}
	${drawRect(x - 10, y - 62, 20, 18, "#B98B4A", 'rx="3"')}
	<circle cx="${x}" cy="${y - 16}" r="32" fill="#FFF1CF"/>`;

export const drawTumbler = (x, y) =>
	`<path d="M${x - 34} ${y - 74}h68l-6 74h-56z" fill="#FFF" opacity=".36"/>
	<path d="M${x - 27} ${y - 44}h54l-3 40h-48z" fill="#F3A23A"/>
	${drawRect(x - 13, y - 54, 26, 26, "#FFF", 'rx="5" opacity=".4"')}`;

export const drawWineGlass = (x, y) =>
	`<path d="M${x - 24} ${y - 118}h48q16 62-21 70v42l22 6h-50l22-6v-42q-37-8-21-70z" fill="#FFF" opacity=".4"/>
	<path d="M${x - 26} ${y - 86}h52q-1 33-26 35q-25-2-26-35z" fill="#A5223F"/>`;

export const drawSakeSet = (x, y) =>
	`<path d="M${x - 34} ${y - 104}h28q-10 20 8 44q16 30 2 60h-48q-14-30 2-60q18-24 8-44z" fill="#F4EEE2"/>
	${drawRect(x - 48, y - 42, 56, 7, "#3A5A9B")}
	<path d="M${x + 26} ${y - 30}h44l-8 30h-28z" fill="#F4EEE2"/>`;

export const drawKettle = (x, y) =>
	`<path d="M${x - 50} ${y - 56}a32 46 0 0 1 64 0" fill="none" stroke="#C9962F" stroke-width="5"/>
	<path d="M${x - 58} ${y}q-16-70 40-70q30 0 40 28l26-18l5 6l-27 34l-4 20z" fill="#E5B545"/>
	<circle cx="${x - 18}" cy="${y - 73}" r="6" fill="#2A1A10"/>
	<path d="M${x + 48} ${y - 26}h58q-4 26-29 26t-29-26z" fill="#E5B545"/>`;

export const drawCocktail = (x, y) =>
	`<path d="M${x - 44} ${y - 112}h88l-41 56v50l22 6h-50l22-6v-50z" fill="#FFF" opacity=".4"/>
	<path d="M${x - 32} ${y - 100}h64l-32 41z" fill="#B7E08A"/>
	<circle cx="${x + 8}" cy="${y - 88}" r="7" fill="#D6402F"/>`;

export const drawStool = (x, y, color) =>
	`${drawRect(x - 6, y, 12, 220, color, 'opacity=".5"')}${drawRect(x - 72, y, 144, 38, color, 'rx="19"')}`;
