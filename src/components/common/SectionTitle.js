import AppText from "./AppText";

const SectionTitle = (textProps) => (
	<AppText variant="subtitle" role="heading" {...textProps} />
);

export default SectionTitle;
