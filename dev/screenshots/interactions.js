/** Presses the topmost button whose label contains `name`. */
export const pressButton = (page, name) =>
	page.getByRole("button", { name }).last().click();
