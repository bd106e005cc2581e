import { countCharacters } from "@hanjari/functions/domain/text";
import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";
import { formatNumber } from "../../utils/formatters";
import {
	FONTS,
	MAX_FONT_SCALE,
	RADIUS,
	SPACING,
	useColors,
	useStyles,
} from "../../utils/styles/theme";
import AppText from "./AppText";
import Row from "./Row";
import Stack from "./Stack";

/**
 * A labelled input. `characterLimit` only shows a counter: capping or rewriting
 * the text as it is typed would break Hangul composition.
 */
const TextField = ({
	label,
	value,
	hint,
	error,
	characterLimit,
	onBlur,
	...inputProps
}) => {
	const colors = useColors();
	const styles = useStyles(createStyles);
	const [isFocused, setIsFocused] = useState(false);
	const characterCount = countCharacters(value);

	const handleBlur = () => {
		setIsFocused(false);
		onBlur?.();
	};

	return (
		<Stack gap="xs">
			<AppText variant="captionStrong" aria-hidden>
				{label}
			</AppText>
			<TextInput
				aria-label={label}
				accessibilityHint={error || hint || undefined}
				value={value}
				placeholderTextColor={colors.onSurfaceVariant}
				cursorColor={colors.primary}
				maxFontSizeMultiplier={MAX_FONT_SCALE}
				onFocus={() => setIsFocused(true)}
				onBlur={handleBlur}
				style={[
					styles.input,
					inputProps.multiline && styles.multiline,
					isFocused && styles.focused,
					Boolean(error) && styles.invalid,
				]}
				{...inputProps}
			/>
			{Boolean(error || hint || characterLimit) && (
				<Row gap="sm">
					<AppText
						variant="caption"
						color={error ? "error" : "onSurfaceVariant"}
						aria-live="polite"
						style={styles.message}
					>
						{error || hint}
					</AppText>
					{Boolean(characterLimit) && (
						<AppText
							variant="caption"
							color={
								characterCount > characterLimit ? "error" : "onSurfaceVariant"
							}
						>
							{`${formatNumber(characterCount)} / ${formatNumber(characterLimit)}`}
						</AppText>
					)}
				</Row>
			)}
		</Stack>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		input: {
			minHeight: 52,
			paddingHorizontal: SPACING.lg,
			paddingVertical: SPACING.md,
			borderWidth: 1.5,
			borderRadius: RADIUS.md,
			borderColor: colors.border,
			backgroundColor: colors.surface,
			color: colors.onSurface,
			fontFamily: FONTS.regular,
			fontSize: 16,
		},
		multiline: { minHeight: 132, maxHeight: 200, textAlignVertical: "top" },
		focused: { borderColor: colors.primary },
		invalid: { borderColor: colors.error },
		message: { flex: 1 },
	});

export default TextField;
