import { getPhotoUrl, PhotoSize } from "@hanjari/functions/domain/photos";
import { useTranslation } from "react-i18next";
import { useServices } from "../../context/ServicesContext.js";
import {
	useDeleteBarPhoto,
	useReorderBarPhotos,
} from "../../queries/photos.js";
import Badge from "../common/Badge.jsx";
import DeleteButton from "../common/DeleteButton.jsx";
import ErrorNotice from "../common/ErrorNotice.jsx";
import ReorderButtons from "../common/ReorderButtons.jsx";

const PhotoGrid = ({ bar }) => {
	const { t } = useTranslation();
	const { functionsUrl } = useServices();
	const reorderPhotos = useReorderBarPhotos();
	const deletePhoto = useDeleteBarPhoto();

	const renderPhoto = (photoId, index) => {
		const name = t("photos.name", { number: index + 1 });
		return (
			<li key={photoId}>
				<img
					className="photo"
					src={getPhotoUrl(functionsUrl, photoId, PhotoSize.THUMBNAIL)}
					alt={name}
				/>
				<div className="row-actions">
					{index === 0 && <Badge tone="primary">{t("photos.cover")}</Badge>}
					<ReorderButtons
						ids={bar.photos}
						id={photoId}
						name={name}
						isHorizontal
						isBusy={reorderPhotos.isPending}
						onReorder={(photoIds) =>
							reorderPhotos.mutate({ barId: bar.id, photoIds })
						}
					/>
					<DeleteButton
						name={name}
						message={t("photos.deleteMessage")}
						mutation={deletePhoto}
						variables={{ barId: bar.id, photoId }}
					/>
				</div>
			</li>
		);
	};

	return (
		<>
			<ErrorNotice error={reorderPhotos.error} />
			<ul className="photo-grid">{bar.photos.map(renderPhoto)}</ul>
		</>
	);
};

export default PhotoGrid;
