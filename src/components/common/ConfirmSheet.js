import { useTranslation } from "react-i18next";
import AppText from "./AppText";
import Button from "./Button";
import Sheet from "./Sheet";

/** Asks before an action that cannot be undone. `message` names its cost. */
const ConfirmSheet = ({
	title,
	message,
	confirmLabel,
	dismissLabel,
	variant = "destructive",
	isLoading,
	onConfirm,
	onClose,
	children,
}) => {
	const { t } = useTranslation();
	const footer = (
		<>
			<Button
				label={confirmLabel}
				variant={variant}
				isLoading={isLoading}
				onPress={() => onConfirm()}
			/>
			<Button
				label={dismissLabel ?? t("common.notNow")}
				variant="text"
				onPress={onClose}
			/>
		</>
	);

	return (
		<Sheet title={title} footer={footer} onClose={onClose}>
			<AppText color="onSurfaceVariant">{message}</AppText>
			{children}
		</Sheet>
	);
};

export default ConfirmSheet;
