import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import ConfirmSheet from "./ConfirmSheet";

/** Asks before the screen is left, by any means, while `hasUnsavedInput` is true. */
const DiscardGuard = ({ hasUnsavedInput }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const [blockedAction, setBlockedAction] = useState(null);
	usePreventRemove(hasUnsavedInput, ({ data }) => {
		Keyboard.dismiss();
		setBlockedAction(data.action);
	});
	if (!blockedAction) return null;

	const discardInput = () => {
		setBlockedAction(null);
		navigation.dispatch(blockedAction);
	};

	return (
		<ConfirmSheet
			title={t("common.discardTitle")}
			message={t("common.discardMessage")}
			confirmLabel={t("common.discard")}
			dismissLabel={t("common.keepWriting")}
			onConfirm={discardInput}
			onClose={() => setBlockedAction(null)}
		/>
	);
};

export default DiscardGuard;
