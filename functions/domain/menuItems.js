import { boolean, number, object } from "yup";
import { MENU_ILLUSTRATIONS, MenuCategory } from "./enums.js";
import { MAX_MENU_PRICE_KRW, MIN_MENU_PRICE_KRW } from "./limits.js";
import { createEnumSchema, createTextSchema } from "./schemas.js";

export const menuItemSchema = object({
	name: createTextSchema({ maxLength: 60 }),
	priceKrw: number()
		.required()
		.integer()
		.min(MIN_MENU_PRICE_KRW)
		.max(MAX_MENU_PRICE_KRW),
	category: createEnumSchema(MenuCategory),
	illustration: createEnumSchema(MENU_ILLUSTRATIONS),
	available: boolean().required(),
});
