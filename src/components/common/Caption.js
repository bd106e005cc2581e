import AppText from "./AppText";

/** Secondary text. */
const Caption = (textProps) => (
	<AppText variant="caption" color="onSurfaceVariant" {...textProps} />
);

export default Caption;
