import { useTranslation } from "react-i18next";

/**
 * A column is `{ header, renderCell(row, index), className, footer }`.
 * `renderActions` adds a last column of buttons.
 */
const Table = ({ label, columns, rows, renderActions, isBusy }) => {
	const { t } = useTranslation();
	const renderCells = (getContent) =>
		columns.map((column, index) => (
			<td key={index} className={column.className}>
				{getContent(column)}
			</td>
		));

	return (
		<div className="table-container">
			<table aria-label={label} aria-busy={isBusy}>
				<thead>
					<tr>
						{columns.map(({ header, className }, index) => (
							<th key={index} scope="col" className={className}>
								{header}
							</th>
						))}
						{renderActions && (
							<th scope="col">
								<span className="visually-hidden">{t("common.actions")}</span>
							</th>
						)}
					</tr>
				</thead>
				<tbody>
					{rows.map((row, index) => (
						<tr key={row.id ?? index}>
							{renderCells(({ renderCell }) => renderCell(row, index))}
							{renderActions && (
								<td>
									<div className="row-actions">{renderActions(row)}</div>
								</td>
							)}
						</tr>
					))}
				</tbody>
				{columns[0].footer && (
					<tfoot>
						<tr>{renderCells(({ footer }) => footer)}</tr>
					</tfoot>
				)}
			</table>
		</div>
	);
};

export default Table;
