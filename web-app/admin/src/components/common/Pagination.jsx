import { useTranslation } from "react-i18next";
import { IoChevronBack, IoChevronForward } from "react-icons/io5";
import IconButton from "./IconButton.jsx";

const Pagination = ({
	pageNumber,
	hasNextPage,
	isBusy,
	onPrevious,
	onNext,
}) => {
	const { t } = useTranslation();
	return (
		<nav className="pagination" aria-label={t("common.pages")}>
			<IconButton
				icon={IoChevronBack}
				label={t("common.previousPage")}
				isDisabled={isBusy || pageNumber === 1}
				onClick={onPrevious}
			/>
			<span aria-live="polite">{t("common.page", { pageNumber })}</span>
			<IconButton
				icon={IoChevronForward}
				label={t("common.nextPage")}
				isDisabled={isBusy || !hasNextPage}
				onClick={onNext}
			/>
		</nav>
	);
};

export default Pagination;
