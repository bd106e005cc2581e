import { settleCart } from "@hanjari/functions/domain/cart";
import { OrderStatus } from "@hanjari/functions/domain/enums";
import { DomainError, getErrorCode } from "@hanjari/functions/domain/errors";
import { useIsMutating, useMutation } from "@tanstack/react-query";
import { omit, orderBy } from "es-toolkit";
import { randomUUID } from "expo-crypto";
import { doc, getDoc } from "firebase/firestore";
import { useEffect } from "react";
import { useServices } from "../context/ServicesContext";
import { updateStoredCart } from "./cart";
import { useUserRecords } from "./userRecords";
import { callFunction } from "./writes";

const PAYMENT_MUTATION_KEY = ["payOrder"];

const sortNewestFirst = (orders) => orderBy(orders, ["orderNumber"], ["desc"]);

/** The guest's orders in one table session, newest first. */
export const useSessionOrders = (sessionId) =>
	useUserRecords("orders", { sessionId }, { select: sortNewestFirst });

export const usePendingOrders = () =>
	useUserRecords("orders", { status: OrderStatus.PENDING });

const storeOrderId = (sessionId, unconfirmedOrderId) =>
	updateStoredCart(sessionId, (cart) => ({ ...cart, unconfirmedOrderId }));

// The id is stored before the call, so that a retry reuses it even after a restart.
const sendNewOrder = async ({ functions }, request) => {
	await storeOrderId(request.sessionId, request.orderId);
	try {
		const result = await callFunction(functions, "payOrder", request);
		return { ...result, items: request.items };
	} catch (error) {
		const isRefused = getErrorCode(error) !== null;
		if (isRefused) await storeOrderId(request.sessionId, null);
		throw error;
	}
};

// If the earlier swipe arrived after all, the order holds its items and not these.
const resendOrder = async ({ firestore, functions }, request) => {
	const result = await callFunction(functions, "payOrder", request);
	const snapshot = await getDoc(doc(firestore, "orders", request.orderId));
	return { ...result, items: snapshot.get("items") };
};

const payCart = async (services, { cart, payment }) => {
	const { sessionId, unconfirmedOrderId } = cart;
	const orderId = unconfirmedOrderId ?? randomUUID();
	const sendOrder = unconfirmedOrderId ? resendOrder : sendNewOrder;
	const result = await sendOrder(services, {
		orderId,
		sessionId,
		items: cart.items.map((line) => omit(line, ["name"])),
		note: cart.note,
		pointsUsed: payment.pointsUsed,
	});
	const order = { ...result, id: orderId };

	await updateStoredCart(sessionId, (latestCart) =>
		settleCart(latestCart, order),
	);
	if (order.status === OrderStatus.FAILED)
		throw new DomainError(order.failureCode, `orderId=${orderId} failed`);
	return order;
};

/** Takes `{ cart, payment }`, and resolves to an order that is paid or pending. */
export const usePayCart = (options) => {
	const services = useServices();
	return useMutation({
		mutationKey: PAYMENT_MUTATION_KEY,
		mutationFn: (variables) => payCart(services, variables),
		...options,
	});
};

/** Also true for a swipe made before the guest left the table screen and returned. */
export const useIsPaying = () =>
	useIsMutating({ mutationKey: PAYMENT_MUTATION_KEY }) > 0;

/** Settles `cart` from the live `orders` when the callable's answer was lost. */
export const useCartSettlement = (cart, orders) => {
	const order = orders.find(({ id }) => id === cart.unconfirmedOrderId);
	// Every order is pending during its call, and a decline must leave the cart full.
	const isBeingCharged = useIsPaying() && order?.status === OrderStatus.PENDING;

	useEffect(() => {
		if (!order || isBeingCharged) return;
		updateStoredCart(order.sessionId, (latestCart) =>
			settleCart(latestCart, order),
		);
	}, [order, isBeingCharged]);
};
