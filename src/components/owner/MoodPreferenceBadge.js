import { useTranslation } from "react-i18next";
import Badge from "../common/Badge";

const MoodPreferenceBadge = ({ reservation: { moodPreference } }) => {
	const { t } = useTranslation();
	if (!moodPreference) return null;
	return <Badge label={t(`moodPreferences.${moodPreference}`)} />;
};

export default MoodPreferenceBadge;
