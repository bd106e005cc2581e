import { useTranslation } from "react-i18next";
import { useWishlistToggle } from "../../queries/wishlist";
import IconButton from "../common/IconButton";

const WishlistButton = ({ barId, isFloating = false, style }) => {
	const { t } = useTranslation();
	const { isSaved, toggleSaved } = useWishlistToggle(barId);
	const outlineColor = isFloating ? "onSurface" : "outline";

	return (
		<IconButton
			icon={isSaved ? "heart" : "heart-outline"}
			label={isSaved ? t("wishlist.remove") : t("wishlist.add")}
			color={isSaved ? "accent" : outlineColor}
			size={22}
			isFloating={isFloating}
			onPress={toggleSaved}
			style={style}
		/>
	);
};

export default WishlistButton;
