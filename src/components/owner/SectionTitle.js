import AppText from "../common/AppText";

const SectionTitle = (textProps) => (
	<AppText variant="subtitle" role="heading" {...textProps} />
);

export default SectionTitle;
