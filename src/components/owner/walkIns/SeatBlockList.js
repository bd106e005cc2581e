import { useTranslation } from "react-i18next";
import { useUnblockSeats } from "../../../queries/seatBlocks";
import { formatTime } from "../../../utils/formatters";
import Card from "../../common/Card";
import Illustration from "../../common/Illustration";
import ListRow from "../../common/ListRow";
import MutationButton from "../MutationButton";

const SeatBlockRow = ({ seatBlock: { id, seatCount, startAt, endAt } }) => {
	const { t } = useTranslation();
	const release = useUnblockSeats();
	return (
		<ListRow
			title={t("owner.walkIns.blocked", { count: seatCount })}
			subtitle={`${formatTime(startAt)} – ${formatTime(endAt)}`}
			trailing={
				<MutationButton
					label={t("owner.walkIns.release")}
					variant="secondary"
					isCompact
					mutation={release}
					variables={{ seatBlockId: id }}
				/>
			}
		/>
	);
};

const SeatBlockList = ({ seatBlocks }) => {
	const { t } = useTranslation();
	return (
		<Card isList>
			{seatBlocks.length === 0 && (
				<ListRow
					leading={<Illustration name="chair" size={44} />}
					title={t("owner.walkIns.emptyTitle")}
					subtitle={t("owner.walkIns.emptyMessage")}
				/>
			)}
			{seatBlocks.map((seatBlock) => (
				<SeatBlockRow key={seatBlock.id} seatBlock={seatBlock} />
			))}
		</Card>
	);
};

export default SeatBlockList;
