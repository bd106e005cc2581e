import { BarStatus } from "@hanjari/functions/domain/enums";
import { useTranslation } from "react-i18next";
import { IoAdd, IoCloudUploadOutline } from "react-icons/io5";
import BarTable from "../components/bars/BarTable.jsx";
import ButtonLink from "../components/common/ButtonLink.jsx";
import Card from "../components/common/Card.jsx";
import EmptyState from "../components/common/EmptyState.jsx";
import SearchField from "../components/common/SearchField.jsx";
import SegmentedControl from "../components/common/SegmentedControl.jsx";
import PageHeader from "../components/layout/PageHeader.jsx";
import { useBars } from "../queries/bars.js";
import {
	createChoiceFilter,
	TEXT_FILTER,
	useUrlFilters,
} from "../utils/useUrlFilters.js";

const STATUSES = ["", BarStatus.PUBLISHED, BarStatus.DRAFT];

const BarsPage = () => {
	const { t } = useTranslation();
	const [{ search, status }, changeFilters] = useUrlFilters({
		search: TEXT_FILTER,
		status: createChoiceFilter(STATUSES),
	});
	const barsQuery = useBars({ searchText: search, status });

	const empty =
		search || status ? (
			<EmptyState
				illustration="magnifier"
				title={t("bars.noMatchTitle")}
				message={t("bars.noMatchMessage")}
			>
				<ButtonLink to="/bars">{t("bars.showAll")}</ButtonLink>
			</EmptyState>
		) : (
			<EmptyState
				illustration="cocktail"
				title={t("bars.emptyTitle")}
				message={t("bars.emptyMessage")}
			/>
		);

	return (
		<>
			<PageHeader
				title={t("sections.bars")}
				description={t("bars.description")}
			>
				<ButtonLink to="import" icon={IoCloudUploadOutline}>
					{t("barImport.title")}
				</ButtonLink>
				<ButtonLink to="new" variant="primary" icon={IoAdd}>
					{t("bars.add")}
				</ButtonLink>
			</PageHeader>
			<Card>
				<div className="heading-row">
					<SearchField
						label={t("bars.search")}
						value={search}
						onChange={(text) => changeFilters({ search: text })}
					/>
					<SegmentedControl
						label={t("common.status")}
						options={STATUSES}
						getOptionLabel={(value) =>
							value ? t(`barStatuses.${value}`) : t("bars.all")
						}
						value={status}
						onChange={(value) => changeFilters({ status: value })}
					/>
				</div>
				<BarTable query={barsQuery} empty={empty} />
			</Card>
		</>
	);
};

export default BarsPage;
