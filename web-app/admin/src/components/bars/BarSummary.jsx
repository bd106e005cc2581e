import { getPhotoUrl, PhotoSize } from "@hanjari/functions/domain/photos";
import { IoWineOutline } from "react-icons/io5";
import { useServices } from "../../context/ServicesContext.js";
import BarLink from "./BarLink.jsx";

const BarSummary = ({ bar }) => {
	const { functionsUrl } = useServices();
	const [photoId] = bar.photos;
	return (
		<div className="media-row">
			<span className="thumbnail">
				{photoId ? (
					<img
						className="photo"
						src={getPhotoUrl(functionsUrl, photoId, PhotoSize.THUMBNAIL)}
						alt=""
					/>
				) : (
					<IoWineOutline aria-hidden />
				)}
			</span>
			<div>
				<BarLink barId={bar.id} name={bar.name} />
				<p className="caption">{bar.address}</p>
			</div>
		</div>
	);
};

export default BarSummary;
