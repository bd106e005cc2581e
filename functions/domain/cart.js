import { OrderStatus } from "./enums.js";

/**
 * `items` has the shape of an order's, at the prices that the guest saw.
 * `unconfirmedOrderId` is the id of a swipe whose result is not yet known.
 */
export const createEmptyCart = (sessionId) => ({
	sessionId,
	items: [],
	note: "",
	shouldSpendPoints: false,
	unconfirmedOrderId: null,
});

/** Takes a cart or an order. */
export const getQuantity = ({ items }, menuItemId) =>
	items.find((line) => line.menuItemId === menuItemId)?.qty ?? 0;

/** A line that is already in the cart keeps its price, so that a change is never hidden. */
export const setCartLine = (cart, newLine) => {
	const { menuItemId, qty } = newLine;
	const items =
		getQuantity(cart, menuItemId) === 0
			? [...cart.items, newLine]
			: cart.items.map((line) =>
					line.menuItemId === menuItemId ? { ...line, qty } : line,
				);
	return { ...cart, items: items.filter((line) => line.qty > 0) };
};

/** Raises each quantity to that of `order`, so that a second tap adds nothing. */
export const refillCart = (cart, order) =>
	order.items
		.filter(({ menuItemId, qty }) => qty > getQuantity(cart, menuItemId))
		.reduce(setCartLine, { ...cart, note: cart.note || order.note });

/**
 * Applies the result of the cart's unconfirmed order. A failed order leaves its
 * items for a new swipe; otherwise only what was added since the swipe remains.
 */
export const settleCart = (cart, order) => {
	if (order.id !== cart.unconfirmedOrderId) return cart;
	if (order.status === OrderStatus.FAILED)
		return { ...cart, unconfirmedOrderId: null };

	return cart.items
		.map((line) => ({
			...line,
			qty: line.qty - getQuantity(order, line.menuItemId),
		}))
		.reduce(setCartLine, createEmptyCart(cart.sessionId));
};

const findPriceKrw = (menuItems, menuItemId) =>
	menuItems.find(({ id, available }) => id === menuItemId && available)
		?.priceKrw ?? null;

/** Returns the lines that the server would refuse, each with its new `priceKrw`: null if sold out. */
export const listOutdatedLines = (cart, menuItems) =>
	cart.items
		.map((line) => ({
			...line,
			priceKrw: findPriceKrw(menuItems, line.menuItemId),
		}))
		.filter(({ priceKrw, unitPrice }) => priceKrw !== unitPrice);

/** Takes the current prices, and drops what has sold out or left the menu. */
export const applyMenuChanges = (cart, menuItems) => ({
	...cart,
	items: cart.items
		.map((line) => ({
			...line,
			unitPrice: findPriceKrw(menuItems, line.menuItemId),
		}))
		.filter(({ unitPrice }) => unitPrice !== null),
});
