import { createEmptyCart } from "@hanjari/functions/domain/cart";
import { useQuery } from "@tanstack/react-query";
import { ACCOUNT_STORAGE_PREFIX, queryClient } from "../config/queryClient";
import { readStoredValue, writeStoredValue } from "./storedValue";

// The phone stores one cart: that of the table session that changed it last.
const CART_KEY = `${ACCOUNT_STORAGE_PREFIX}cart`;

const getQueryKey = (sessionId) => ["cart", sessionId];

export const useStoredCart = (sessionId, select) =>
	useQuery({
		queryKey: getQueryKey(sessionId),
		queryFn: async () => {
			const cart = await readStoredValue(CART_KEY);
			return cart?.sessionId === sessionId ? cart : createEmptyCart(sessionId);
		},
		select,
		staleTime: Infinity,
		networkMode: "always",
	});

/** Replaces the cart with `getNextCart(cart)`, and resolves once it is stored. */
export const updateStoredCart = async (sessionId, getNextCart) => {
	const cart = queryClient.getQueryData(getQueryKey(sessionId));
	// A payment can finish after sign-out has removed the cart.
	if (!cart) return;

	const nextCart = getNextCart(cart);
	queryClient.setQueryData(getQueryKey(sessionId), nextCart);
	await writeStoredValue(CART_KEY, nextCart);
};
