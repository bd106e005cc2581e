import { useTranslation } from "react-i18next";
import { IoCreateOutline } from "react-icons/io5";
import DeleteButton from "./DeleteButton.jsx";
import ErrorNotice from "./ErrorNotice.jsx";
import IconButton from "./IconButton.jsx";
import ReorderButtons from "./ReorderButtons.jsx";
import Table from "./Table.jsx";

/** A Table whose rows can be moved, edited and deleted. `reorderMutation` takes the ids, and `deleteMutation` one id. */
const OrderedTable = ({
	rows,
	getRowName,
	reorderMutation,
	deleteMutation,
	deleteMessage,
	onEdit,
	...tableProps
}) => {
	const { t } = useTranslation();

	const renderActions = (row) => {
		const name = getRowName(row);
		return (
			<>
				<ReorderButtons
					ids={rows.map(({ id }) => id)}
					id={row.id}
					name={name}
					isBusy={reorderMutation.isPending}
					onReorder={reorderMutation.mutate}
				/>
				<IconButton
					icon={IoCreateOutline}
					label={t("common.editNamed", { name })}
					onClick={() => onEdit(row)}
				/>
				<DeleteButton
					name={name}
					message={deleteMessage}
					mutation={deleteMutation}
					variables={row.id}
				/>
			</>
		);
	};

	return (
		<>
			<ErrorNotice error={reorderMutation.error} />
			<Table rows={rows} renderActions={renderActions} {...tableProps} />
		</>
	);
};

export default OrderedTable;
