import Pagination from "./Pagination.jsx";
import QueryContent from "./QueryContent.jsx";
import Table from "./Table.jsx";

/** `query` comes from usePagedRecords. */
const PagedTable = ({ query, empty, ...tableProps }) => (
	<>
		<QueryContent query={query} empty={empty}>
			{(rows) => (
				<Table rows={rows} isBusy={query.isPlaceholderData} {...tableProps} />
			)}
		</QueryContent>
		{(query.hasNextPage || query.pageNumber > 1) && (
			<Pagination
				pageNumber={query.pageNumber}
				hasNextPage={query.hasNextPage}
				isBusy={query.isPlaceholderData}
				onPrevious={query.showPreviousPage}
				onNext={query.showNextPage}
			/>
		)}
	</>
);

export default PagedTable;
