import { MAX_BAR_PHOTO_COUNT } from "@hanjari/functions/domain/limits";
import { useTranslation } from "react-i18next";
import { useOutletContext } from "react-router";
import PhotoGrid from "../../components/bars/PhotoGrid.jsx";
import Card from "../../components/common/Card.jsx";
import EmptyState from "../../components/common/EmptyState.jsx";
import ErrorNotice from "../../components/common/ErrorNotice.jsx";
import FileDropZone from "../../components/common/FileDropZone.jsx";
import { useUploadBarPhotos } from "../../queries/photos.js";

const BarPhotosPage = () => {
	const { t } = useTranslation();
	const bar = useOutletContext();
	const uploadPhotos = useUploadBarPhotos();
	const photoCount = bar.photos.length;

	return (
		<Card
			title={t("photos.title", { photoCount, limit: MAX_BAR_PHOTO_COUNT })}
			description={t("photos.description")}
		>
			{photoCount < MAX_BAR_PHOTO_COUNT && (
				<FileDropZone
					label={t(
						uploadPhotos.isPending ? "photos.uploading" : "photos.upload",
					)}
					hint={t("photos.uploadHint")}
					accept="image/jpeg,image/png,image/webp"
					multiple
					isBusy={uploadPhotos.isPending}
					onFiles={(files) => uploadPhotos.mutate({ barId: bar.id, files })}
				/>
			)}
			<ErrorNotice error={uploadPhotos.error} />
			{photoCount > 0 ? (
				<PhotoGrid bar={bar} />
			) : (
				<EmptyState
					illustration="moon"
					title={t("photos.emptyTitle")}
					message={t("photos.emptyMessage")}
				/>
			)}
		</Card>
	);
};

export default BarPhotosPage;
