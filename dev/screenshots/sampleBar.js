import { addMinutes, DAY_MINUTES } from "../../functions/domain/seoulTime.js";
import { seedPublicReview } from "../../test/support/recordSeeds.js";
import { DEFAULT_NOW } from "../../test/support/time.js";
import { buildDailyHours } from "../seed/builders.js";

export const LONG_BAR_NAME = "을지로 골목 끝 아주 오래된 작은 위스키 도서관";

/** The bar of most scenes, which is closed on Sundays. */
export const SAMPLE_BAR_FIELDS = {
	description:
		"여덟 자리 카운터만 있는 작은 이자카야예요. 사케와 하이볼을 한 잔씩 내어 드려요.",
	directions: "을지로3가역 11번 출구 · 지하 1층",
	openingHours: buildDailyHours("18:00", "02:00").slice(1),
	closedDates: ["2027-01-20", "2027-01-21"],
	coverChargeKrw: 3000,
	ratingSum: 14,
	reviewCount: 3,
};

const MENU_ROWS = [
	["유자 하이볼", 9000, "glass", "whisky"],
	["오늘의 사케 한 잔", 12_000, "glass", "sake"],
	["모둠꼬치 4종", 16_000, "food", "skewer"],
	["고등어 봉초밥", 18_000, "food", "sushi", { available: false }],
	[
		"제주 한라봉과 로즈메리를 넣은 수제 스파클링 에이드",
		7000,
		"nonAlcoholic",
		"softDrink",
	],
];

const REVIEWS = [
	{ authorName: "이**" },
	{
		authorName: "박**",
		text: "책 한 권 들고 가서 두 시간 조용히 있다 왔어요. 사케를 잔으로 팔아서 좋아요.",
		reply: "편히 계셨다니 기뻐요. 다음 주에는 새 사케가 들어와요.",
	},
	{
		authorName: null,
		rating: 4,
		text: "꼬치가 맛있어요. 금요일은 조금 붐벼요.",
	},
];

/** Resolves to the highball, the sake, the skewers, the sold-out sushi and the soda. */
export const seedSampleMenu = ({ seedMenuItem }, bar) =>
	Promise.all(
		MENU_ROWS.map(([name, priceKrw, category, illustration, fields], order) =>
			seedMenuItem(bar, {
				name,
				priceKrw,
				category,
				illustration,
				order,
				...fields,
			}),
		),
	);

export const seedSampleReviews = (backend, bar) =>
	Promise.all(
		REVIEWS.map((fields, index) =>
			seedPublicReview(backend, bar, {
				createdAt: addMinutes(DEFAULT_NOW, -(index + 1) * DAY_MINUTES),
				...fields,
			}),
		),
	);
