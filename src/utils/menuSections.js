import { MenuCategory } from "@hanjari/functions/domain/enums";

/** Returns `{ category, menuItems }` for each category that has items, in menu order. */
export const listMenuSections = (menuItems) =>
	Object.values(MenuCategory)
		.map((category) => ({
			category,
			menuItems: menuItems.filter((menuItem) => menuItem.category === category),
		}))
		.filter((section) => section.menuItems.length > 0);
