import { useState } from "react";

/** Counts the pages that a list shows. A new `listKey` starts again from one. */
export const usePageCount = (listKey) => {
	const [paging, setPaging] = useState({ listKey, pageCount: 1 });
	const isSameList = paging.listKey === listKey;
	if (!isSameList) setPaging({ listKey, pageCount: 1 });

	const pageCount = isSameList ? paging.pageCount : 1;
	return {
		pageCount,
		addPage: () => setPaging({ listKey, pageCount: pageCount + 1 }),
	};
};
