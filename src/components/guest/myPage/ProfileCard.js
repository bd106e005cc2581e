import { setStringAsync } from "expo-clipboard";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING, useStyles } from "../../../utils/styles/theme";
import { showSuccessToast } from "../../../utils/toast";
import AppText from "../../common/AppText";
import Caption from "../../common/Caption";
import Card from "../../common/Card";
import Divider from "../../common/Divider";
import Icon from "../../common/Icon";
import IconButton from "../../common/IconButton";
import ListRow from "../../common/ListRow";
import Row from "../../common/Row";
import Stack from "../../common/Stack";
import DisplayNameSheet from "./DisplayNameSheet";

const ProfileCard = ({ user: { displayName, provider, memberCode } }) => {
	const { t } = useTranslation();
	const styles = useStyles(createStyles);
	const [isEditingName, setIsEditingName] = useState(false);
	const [initial] = displayName;

	const copyMemberCode = async () => {
		await setStringAsync(memberCode);
		showSuccessToast(t("myPage.memberCodeCopied"));
	};

	return (
		<Card isList>
			<Row gap="md" style={styles.identity}>
				<View aria-hidden style={styles.avatar}>
					<AppText variant="headline" color="primary">
						{initial}
					</AppText>
				</View>
				<Stack isFlexible accessible>
					<AppText variant="title">{displayName}</AppText>
					<Caption>{t(`myPage.signedInWith.${provider}`)}</Caption>
				</Stack>
				<IconButton
					icon="create-outline"
					size={20}
					color="onSurfaceVariant"
					label={t("myPage.editName")}
					onPress={() => setIsEditingName(true)}
					style={styles.editButton}
				/>
			</Row>
			<Divider />
			<ListRow
				title={t("myPage.memberCode")}
				value={memberCode}
				trailing={
					<Icon name="copy-outline" size={18} color="onSurfaceVariant" />
				}
				aria-label={t("myPage.copyMemberCode", { memberCode })}
				onPress={copyMemberCode}
			/>
			{isEditingName && (
				<DisplayNameSheet
					displayName={displayName}
					onClose={() => setIsEditingName(false)}
				/>
			)}
		</Card>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		identity: { paddingTop: SPACING.md, paddingBottom: SPACING.lg },
		avatar: {
			width: 52,
			height: 52,
			alignItems: "center",
			justifyContent: "center",
			borderRadius: RADIUS.full,
			backgroundColor: colors.primaryContainer,
		},
		editButton: { alignItems: "flex-end" },
	});

export default ProfileCard;
