import { useTranslation } from "react-i18next";
import {
	IoArrowBack,
	IoArrowDown,
	IoArrowForward,
	IoArrowUp,
} from "react-icons/io5";
import IconButton from "./IconButton.jsx";

/** Calls `onReorder` with `ids`, in which `id` has swapped with a neighbour. */
const ReorderButtons = ({ ids, id, name, isHorizontal, isBusy, onReorder }) => {
	const { t } = useTranslation();
	const index = ids.indexOf(id);
	const swapIds = (otherIndex) =>
		onReorder(ids.with(index, ids[otherIndex]).with(otherIndex, id));

	return (
		<>
			<IconButton
				icon={isHorizontal ? IoArrowBack : IoArrowUp}
				label={t("common.moveEarlier", { name })}
				isDisabled={isBusy || index === 0}
				onClick={() => swapIds(index - 1)}
			/>
			<IconButton
				icon={isHorizontal ? IoArrowForward : IoArrowDown}
				label={t("common.moveLater", { name })}
				isDisabled={isBusy || index === ids.length - 1}
				onClick={() => swapIds(index + 1)}
			/>
		</>
	);
};

export default ReorderButtons;
