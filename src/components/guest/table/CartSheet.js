import { MAX_ORDER_NOTE_LENGTH } from "@hanjari/functions/domain/limits";
import {
	calculateTotalKrw,
	orderRequestSchema,
} from "@hanjari/functions/domain/orders";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCart, useUpdateCart } from "../../../context/guest/CartContext";
import { formatKrw } from "../../../utils/formatters";
import { getFormErrors } from "../../../utils/formValidation";
import AppText from "../../common/AppText";
import Button from "../../common/Button";
import Divider from "../../common/Divider";
import ListRow from "../../common/ListRow";
import Sheet from "../../common/Sheet";
import TextField from "../../common/TextField";
import ValueRow from "../../common/ValueRow";
import CartQuantityControl from "./CartQuantityControl";

const noteSchema = orderRequestSchema.pick(["note"]);

const CartSheet = ({ onClose }) => {
	const { t } = useTranslation();
	const { items, note: storedNote } = useCart();
	const updateCart = useUpdateCart();
	// The cart reports a change one tick late, which would break Hangul composition.
	const [note, setNote] = useState(storedNote);

	const changeNote = (text) => {
		setNote(text);
		updateCart((cart) => ({ ...cart, note: text }));
	};

	return (
		<Sheet
			title={t("cart.title")}
			footer={<Button label={t("cart.done")} onPress={onClose} />}
			onClose={onClose}
		>
			<View>
				{items.length === 0 && (
					<AppText color="onSurfaceVariant">{t("cart.empty")}</AppText>
				)}
				{items.map((line) => (
					<ListRow
						key={line.menuItemId}
						title={line.name}
						subtitle={formatKrw(line.unitPrice)}
						trailing={<CartQuantityControl line={line} />}
					/>
				))}
			</View>
			<Divider />
			<ValueRow
				label={t("receipt.total")}
				value={formatKrw(calculateTotalKrw(items))}
				variant="total"
			/>
			<TextField
				label={t("cart.note")}
				placeholder={t("cart.notePlaceholder")}
				value={note}
				error={getFormErrors(noteSchema, { note }).note}
				characterLimit={MAX_ORDER_NOTE_LENGTH}
				returnKeyType="done"
				onChangeText={changeNote}
			/>
		</Sheet>
	);
};

export default CartSheet;
