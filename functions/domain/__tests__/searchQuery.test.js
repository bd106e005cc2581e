import fc from "fast-check";
import stations from "../../../data/stations.json" with { type: "json" };
import { parseSearchQuery } from "../searchQuery.js";

const NO_CRITERIA = { stationId: null, maxPriceKrw: null, foodType: null };

const parseText = (text) => parseSearchQuery(text, stations);

test.each([
	"강남 3만원 이하 이자카야",
	"강남역삼만원이하일식",
	"강남 3만원 일식".normalize("NFD"),
	"퇴근하고강남에서가볍게사케한잔3만원안쪽으로",
	"2호선 강남역 11번 출구 7시 2명 3만 초밥",
	"izakaya near Gangnam under 30k",
	"gangnamizakaya30k",
	"ＧＡＮＧＮＡＭ ￦３００００ ｓｕｓｈｉ",
	"gangnam역 근처 sushi 3만원",
])("reads all three fields of %s", (text) => {
	expect(parseText(text)).toEqual({
		stationId: "gangnam",
		maxPriceKrw: 30_000,
		foodType: "japanese",
	});
});

describe("stationId", () => {
	test("is found from every name and alias", () => {
		const missedNames = stations.flatMap(({ id, name, nameEn, aliases }) =>
			[name, nameEn, ...aliases].filter(
				(text) => parseText(`${text} 3만원 와인`).stationId !== id,
			),
		);

		expect(missedNames).toEqual([]);
	});

	describe.each(
		Object.entries({
			"the longest reading": [
				["강남구청 와인", "gangnam-gu-office"],
				["역삼만원", "yeoksam"],
				["을지로 4가", "euljiro-4-ga"],
				["을지로4만원", "euljiro-3-ga"],
				["jongno 5 people", "jongno-3-ga"],
				["서울역 근처", "seoul-station"],
				["서울에서 혼술", null],
				["best sushi in Seoul", null],
			],
			"names that are ordinary words": [
				["방학역 치킨", "banghak"],
				["오금 3만원", "ogeum"],
				["방학 때 갈 와인바", null],
				["오금이 저리게 매운 닭발", null],
				["친구의 추천", null],
				["축구 중계 보면서", null],
				["강남 일원에서", "gangnam"],
				["mapo tofu", null],
				["tiramisu", null],
			],
			romanization: [
				["Ŭlchiro 4-ga", "euljiro-4-ga"],
				["Ch'ŏngdam", "cheongdam"],
				["sungsoo", "seongsu"],
				["myungdong", "myeong-dong"],
			],
			typos: [
				["이태언", "itaewon"],
				["강넘 이자카야", "gangnam"],
				["건데입구", "konkuk-university"],
				["itaewan", "itaewon"],
				["매장 넓은 술집", null],
				["부산역", null],
			],
			negation: [
				["강남 말고 합정", "hapjeong"],
				["홍대나 합정 빼고", null],
				["강남은 너무 붐벼서 싫고 망원", "mangwon"],
				["강남 시끄러운 데 말고", "gangnam"],
				["강남 별로 안 비싼 곳", "gangnam"],
				["Mangwon instead of Hongdae", "mangwon"],
				["anywhere but Gangnam", null],
				["not far from Gangnam", "gangnam"],
			],
			"a starting point": [["강남에서 퇴근하고 성수 가서", "seongsu"]],
		}),
	)("with %s", (_, cases) => {
		test.each(cases)("%s gives %s", (text, expectedId) => {
			expect(parseText(text).stationId).toBe(expectedId);
		});
	});
});

describe.each(
	Object.entries({
		"Korean numbers": [
			["만원", 10_000],
			["만오천", 15_000],
			["2만5천원", 25_000],
			["2.5만", 25_000],
			["3만5", 35_000],
			["십오만원", 150_000],
			["3마넌", 30_000],
			["가격이 만원", 10_000],
			["떡볶이만원", 10_000],
			["2만 천호", 20_000],
		],
		"digits and English numbers": [
			["₩30,000", 30_000],
			["30000", 30_000],
			["25.5k", 25_500],
			["twenty-five thousand", 25_000],
			["sixteen thousand won", 16_000],
		],
		"ranges and bands": [
			["2~3만원", 30_000],
			["이삼만원", 30_000],
			["between 10k and 20k", 20_000],
			["3만원 이상 5만원 이하", 50_000],
			["3만원대", 39_999],
			["만원대", 19_999],
			["3만원대림역", 30_000],
			["5만원 말고 3만원", 30_000],
		],
		"lower bounds": [
			["5만원 이상", null],
			["over 30k", null],
			["50k+", null],
			["3만원 넘지 않는", 30_000],
			["3만원 이상은 부담", 30_000],
			["no more than 25000 won", 25_000],
		],
		"other numbers": [
			["4호선 2번 출구 7시 2명 2차", null],
			["30대 혼자", null],
			["5000m 이내", null],
			["within 5km", null],
			["1990년대 음악", null],
			["at 1930", null],
			["$30", null],
			["일식만 원해", null],
		],
	}),
)("maxPriceKrw with %s", (_, cases) => {
	test.each(cases)("%s gives %s", (text, expectedPriceKrw) => {
		expect(parseText(text).maxPriceKrw).toBe(expectedPriceKrw);
	});
});

describe.each(
	Object.entries({
		"dishes and drinks": [
			["파전에 막걸리", "korean"],
			["tacos", "western"],
			["사케", "japanese"],
			["마라탕", "asian"],
			["pho", "asian"],
			["케밥", "other"],
			["맥주", null],
		],
		"several foods": [
			["와인 마실 한식집", "korean"],
			["japanese curry", "japanese"],
			["Korean-style Chinese food", "asian"],
		],
		lookalikes: [
			["조용한 식당", null],
			["회사 근처", null],
			["타이밍", null],
			["phone charger", null],
			["30000 korean won", null],
			["a fine bar", null],
		],
		typos: [
			["막걸이", "korean"],
			["itallian", "western"],
		],
		negation: [
			["일식 말고 한식", "korean"],
			["일식이랑 중식 제외", null],
			["양식 아닌 곳", null],
			["초밥은 싫고 피자", "western"],
			["양식 싫지 않아", "western"],
			["이자카야 회 빼고", "japanese"],
			["anything but Japanese", null],
			["no sushi, pasta please", "western"],
			["no sushi, ramen or pasta", null],
			["non-smoking izakaya", "japanese"],
		],
	}),
)("foodType with %s", (_, cases) => {
	test.each(cases)("%s gives %s", (text, expectedFoodType) => {
		expect(parseText(text).foodType).toBe(expectedFoodType);
	});
});

test("reads text of 200 characters", () => {
	expect(parseText("강남".padEnd(200, ".")).stationId).toBe("gangnam");
});

test("refuses text of 201 characters", () => {
	expect(parseText("강남".padEnd(201, "."))).toEqual(NO_CRITERIA);
});

test("gives a whole positive price or null for any text", () => {
	const fragments = fc.constantFrom(
		..."0 3 5 , . ~ 만 천 원 대 k ₩ 삼 말고 no 강남 ㅋ 🍶 constructor".split(
			" ",
		),
		" ",
	);

	fc.assert(
		fc.property(fc.string({ unit: fragments, maxLength: 30 }), (text) => {
			const { maxPriceKrw } = parseText(text);
			return (
				maxPriceKrw === null ||
				(Number.isInteger(maxPriceKrw) && maxPriceKrw > 0)
			);
		}),
		{ seed: 1, numRuns: 500 },
	);
});
