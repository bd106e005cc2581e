import { chunk } from "es-toolkit";
import { useState } from "react";
import Pagination from "../common/Pagination.jsx";
import Table from "../common/Table.jsx";

const PAGE_SIZE = 10;

/** Pages `rows` in memory, since a file can hold thousands. */
const PreviewTable = ({ rows, ...tableProps }) => {
	const [pageNumber, setPageNumber] = useState(1);
	const pages = chunk(rows, PAGE_SIZE);
	return (
		<>
			<Table rows={pages[pageNumber - 1]} {...tableProps} />
			{pages.length > 1 && (
				<Pagination
					pageNumber={pageNumber}
					hasNextPage={pageNumber < pages.length}
					onPrevious={() => setPageNumber(pageNumber - 1)}
					onNext={() => setPageNumber(pageNumber + 1)}
				/>
			)}
		</>
	);
};

export default PreviewTable;
