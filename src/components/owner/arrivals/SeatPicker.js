import { range } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { useOwnBar } from "../../../context/owner/OwnBarContext";
import { formatSeat } from "../../../utils/formatters";
import RadioTile from "../../common/RadioTile";
import TileGrid from "../../common/TileGrid";

// A larger bar types the rest, so that the field stays near the top of the sheet.
const MAX_OPTION_COUNT = 20;

const SeatPicker = ({ value, labelsInUse, onChange }) => {
	const { t } = useTranslation();
	const optionCount = Math.min(useOwnBar().seats, MAX_OPTION_COUNT);
	const seatLabels = range(1, optionCount + 1).map(String);

	const renderSeat = (seatLabel) => {
		const isInUse = labelsInUse.includes(seatLabel);
		const seat = formatSeat(seatLabel);
		return (
			<RadioTile
				key={seatLabel}
				label={seatLabel}
				caption={isInUse && t("owner.openTable.inUse")}
				aria-label={isInUse ? t("owner.openTable.seatInUse", { seat }) : seat}
				isSelected={seatLabel === value}
				isTaken={isInUse}
				onPress={() => onChange(seatLabel)}
			/>
		);
	};

	return <TileGrid role="radiogroup">{seatLabels.map(renderSeat)}</TileGrid>;
};

export default SeatPicker;
