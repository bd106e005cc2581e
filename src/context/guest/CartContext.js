import { createContext, useContext } from "react";
import { updateStoredCart, useStoredCart } from "../../queries/cart";

// The context holds only the session id. With the cart as its value, each tap
// would render every row of the menu.
const CartContext = createContext(null);

/** Renders `children` once the cart of `sessionId` has been read from the phone. */
export const CartProvider = ({ sessionId, children }) => {
	const { isSuccess } = useStoredCart(sessionId);
	return <CartContext value={sessionId}>{isSuccess && children}</CartContext>;
};

/** Returns the cart, or `select(cart)`, and renders the caller only when that changes. */
export const useCart = (select) =>
	useStoredCart(useContext(CartContext), select).data;

/** Returns a function that takes `getNextCart(cart)`. */
export const useUpdateCart = () => {
	const sessionId = useContext(CartContext);
	return (getNextCart) => updateStoredCart(sessionId, getNextCart);
};
