import { useTranslation } from "react-i18next";
import { formatSeat } from "../../utils/formatters";
import TileHeading from "./TileHeading";

const SeatHeading = ({ seatLabel, ...headingProps }) => {
	// formatSeat depends on the language.
	useTranslation();
	return (
		<TileHeading
			tileText={seatLabel}
			tileLabel={formatSeat(seatLabel)}
			{...headingProps}
		/>
	);
};

export default SeatHeading;
