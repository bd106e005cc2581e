import { kebabCase } from "es-toolkit";
import {
	DARK_COLORS,
	LIGHT_COLORS,
} from "../../../../src/utils/styles/colors.js";

// The style sheets read the phone app's colours: `onSurface` is `var(--on-surface)`.
for (const name of Object.keys(LIGHT_COLORS)) {
	document.documentElement.style.setProperty(
		`--${kebabCase(name)}`,
		`light-dark(${LIGHT_COLORS[name]}, ${DARK_COLORS[name]})`,
	);
}
