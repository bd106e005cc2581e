import {
	applyMenuChanges,
	createEmptyCart,
	listOutdatedLines,
	refillCart,
	setCartLine,
	settleCart,
} from "../cart.js";

const SAKE = { menuItemId: "sake", name: "사케", qty: 2, unitPrice: 12_000 };
const NUTS = { menuItemId: "nuts", name: "견과", qty: 1, unitPrice: 4000 };
const SAKE_MENU_ITEM = { id: "sake", priceKrw: 12_000, available: true };
const NUTS_MENU_ITEM = { id: "nuts", priceKrw: 4000, available: true };

const buildCart = (items, fields) => ({
	...createEmptyCart("session"),
	items,
	...fields,
});

describe("setCartLine", () => {
	test("removes a line at quantity 0", () => {
		const cart = setCartLine(buildCart([SAKE, NUTS]), { ...SAKE, qty: 0 });

		expect(cart.items).toEqual([NUTS]);
	});

	test("keeps a line's index and first price when its quantity changes", () => {
		const cart = setCartLine(buildCart([SAKE, NUTS]), {
			...SAKE,
			qty: 3,
			unitPrice: 15_000,
		});

		expect(cart.items).toEqual([{ ...SAKE, qty: 3 }, NUTS]);
	});
});

describe("refillCart", () => {
	const order = { items: [SAKE], note: "따뜻하게" };

	test("adds the order's items and note to what the cart holds", () => {
		expect(refillCart(buildCart([NUTS]), order)).toEqual(
			buildCart([NUTS, SAKE], { note: "따뜻하게" }),
		);
	});

	test("adds nothing the second time", () => {
		const cart = refillCart(buildCart([]), order);

		expect(refillCart(cart, order)).toEqual(cart);
	});

	test("keeps a larger quantity and the guest's own note", () => {
		const cart = buildCart([{ ...SAKE, qty: 5 }], { note: "차갑게" });

		expect(refillCart(cart, order)).toEqual(cart);
	});
});

describe("settleCart", () => {
	const cart = buildCart([SAKE, NUTS], {
		note: "따뜻하게",
		shouldSpendPoints: true,
		unconfirmedOrderId: "order",
	});
	const order = { id: "order", status: "paid", items: [SAKE, NUTS] };

	test.each(["paid", "pending"])("empties the cart of a %s order", (status) => {
		expect(settleCart(cart, { ...order, status })).toEqual(buildCart([]));
	});

	test("releases only the id of a failed order", () => {
		expect(settleCart(cart, { ...order, status: "failed" })).toEqual({
			...cart,
			unconfirmedOrderId: null,
		});
	});

	test("keeps what the order does not hold, however often it is applied", () => {
		const smallerOrder = { ...order, items: [{ ...SAKE, qty: 1 }] };

		const settledCart = settleCart(
			settleCart(cart, smallerOrder),
			smallerOrder,
		);

		expect(settledCart.items).toEqual([{ ...SAKE, qty: 1 }, NUTS]);
	});
});

describe.each([
	[
		"repriced",
		[{ ...SAKE_MENU_ITEM, priceKrw: 9000 }],
		9000,
		[{ ...SAKE, unitPrice: 9000 }, NUTS],
	],
	["sold out", [{ ...SAKE_MENU_ITEM, available: false }], null, [NUTS]],
	["deleted", [], null, [NUTS]],
])(
	"when a menu item is %s",
	(_description, changedItems, priceKrw, expectedItems) => {
		const cart = buildCart([SAKE, NUTS]);
		const menuItems = [...changedItems, NUTS_MENU_ITEM];

		test("listOutdatedLines returns its line alone", () => {
			expect(listOutdatedLines(cart, menuItems)).toEqual([
				{ ...SAKE, priceKrw },
			]);
		});

		test("applyMenuChanges changes its line alone", () => {
			expect(applyMenuChanges(cart, menuItems).items).toEqual(expectedItems);
		});
	},
);
