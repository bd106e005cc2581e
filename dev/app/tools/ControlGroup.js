import AppText from "../../../src/components/common/AppText";
import Row from "../../../src/components/common/Row";
import Stack from "../../../src/components/common/Stack";

const ControlGroup = ({ title, hint, children }) => (
	<Stack gap="sm">
		<AppText variant="captionStrong">{title}</AppText>
		<Row gap="sm" isWrapping>
			{children}
		</Row>
		{Boolean(hint) && (
			<AppText variant="small" color="onSurfaceVariant" selectable>
				{hint}
			</AppText>
		)}
	</Stack>
);

export default ControlGroup;
