import { useRef, useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACING } from "../../../utils/styles/theme";
import { HEADER_HEIGHT } from "./BarDetailHeader";
import { useBarPhotoSize } from "./useBarPhotoSize";

/** The scroll position of Bar detail, whose list starts with an introduction above the tabs. */
export const useBarDetailScroll = () => {
	const listRef = useRef(null);
	const [listHeight, setListHeight] = useState(0);
	const [introductionHeight, setIntroductionHeight] = useState(0);
	const [isPhotoHidden, setIsPhotoHidden] = useState(false);

	const headerHeight = useSafeAreaInsets().top + HEADER_HEIGHT;
	const photoEndOffset = useBarPhotoSize().height - RADIUS.lg - headerHeight;
	const tabsOffset = Math.max(0, introductionHeight - headerHeight);

	return {
		isPhotoHidden,
		scrollToTabs: () => listRef.current.scrollToOffset({ offset: tabsOffset }),
		onIntroductionLayout: ({ nativeEvent }) =>
			setIntroductionHeight(nativeEvent.layout.height),
		listProps: {
			ref: listRef,
			onLayout: ({ nativeEvent }) => setListHeight(nativeEvent.layout.height),
			onScroll: ({ nativeEvent }) =>
				setIsPhotoHidden(nativeEvent.contentOffset.y >= photoEndOffset),
			// The minimum keeps the tabs at the top when the chosen one has little content.
			contentContainerStyle: {
				minHeight: tabsOffset + listHeight,
				paddingBottom: SPACING.xl,
			},
		},
	};
};
