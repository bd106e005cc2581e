import { getQuantity } from "@hanjari/functions/domain/cart";
import { useCart } from "../../../context/guest/CartContext";
import MenuItemRow from "../MenuItemRow";
import CartQuantityControl from "./CartQuantityControl";

/** Subscribes to its own quantity, so that a tap on another row does not render it. */
const TableMenuRow = ({ menuItem }) => {
	const { id, name, priceKrw } = menuItem;
	const qty = useCart((cart) => getQuantity(cart, id));
	const line = { menuItemId: id, name, qty, unitPrice: priceKrw };
	return (
		<MenuItemRow
			menuItem={menuItem}
			action={<CartQuantityControl line={line} />}
		/>
	);
};

export default TableMenuRow;
