import { MAX_RATING } from "@hanjari/functions/domain/reviews";
import { clamp } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AirbnbRating } from "react-native-ratings";
import { ILLUSTRATIONS } from "../../../utils/illustrations";
import { useColors } from "../../../utils/styles/theme";
import AppText from "../../common/AppText";
import Stack from "../../common/Stack";

const STEP_BY_ACTION = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** The library's stars have no labels, so a screen reader gets one adjustable control. */
const RatingInput = ({ rating, error, onChange }) => {
	const { t } = useTranslation();
	const colors = useColors();
	const adjustRating = ({ nativeEvent: { actionName } }) =>
		onChange(clamp(rating + STEP_BY_ACTION[actionName], 1, MAX_RATING));

	return (
		<Stack gap="xs">
			<View
				accessible
				accessibilityRole="adjustable"
				aria-label={t("reviewComposer.rating")}
				aria-valuetext={t("common.rating", { rating })}
				accessibilityActions={ACCESSIBILITY_ACTIONS}
				onAccessibilityAction={adjustRating}
			>
				<View aria-hidden>
					{/* React 19 ignores the library's defaultProps, so each of these is required. */}
					<AirbnbRating
						count={MAX_RATING}
						defaultRating={rating}
						selectedColor={colors.star}
						unSelectedColor={colors.outline}
						starImage={ILLUSTRATIONS.star}
						onFinishRating={onChange}
					/>
				</View>
			</View>
			<AppText
				variant="bodyStrong"
				color={error ? "error" : "onSurfaceVariant"}
				align="center"
				aria-live="polite"
			>
				{error || t(`reviewComposer.ratingNames.${rating}`)}
			</AppText>
		</Stack>
	);
};

export default RatingInput;
