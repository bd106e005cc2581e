import { splitWordList } from "./spelling.js";
import { TokenKind } from "./tokens.js";

const WORDS_BY_KIND = {
	[TokenKind.PRICE_BAND]:
		"대, 초반, 중반, 후반, 초중반, 중후반, 초반대, 중반대, 후반대",
	[TokenKind.LOCATIVE_SUFFIX]: `근처, 근쳐, 근방, 입구, 주변, 주위, 인근, 부근, 일대, 쪽, 앞, 옆, 뒤, 에서, 방면, 사거리, 골목, 먹자골목, 역세권,
		가까운, 가까이, 동네, 지역, station, stn, yeok, area, neighborhood, district, dong, gu, side, exit`,
	[TokenKind.LOCATIVE_PREFIX]: `지하철, in, at, near, nearby, around, by, close to, next to`,
	[TokenKind.NEGATION_SUFFIX]: `말고, 말구, 말곤, 빼고, 빼구, 빼곤, 빼줘, 빼주, 빼, 뺀, 제외, 아닌, 아니고, 아니구, 아니라, 아니야,
		아님, 만 아니면, 싫, 싫어, 싫고, 싫은, 싫음, 시러, 별로, 대신, 보다, 보단, 이외, 외에, 질려, 질렸, 질림, 질리, 물려서, 물렸,
		지겨, 지겹, 패스, 사절, 금지, 극혐, 그만, 노노, ㄴㄴ, 됐고, 됐어, 피해서, 피하고, 거르고, 알레르기, 알러지, 못 먹, 안 먹, 못 마,
		안 마, 안 땡, 안 당, 안 끌, 안 좋, 안 가, 안 갈, 안 돼, 안 됨, 싶지 않, 먹었, 먹어서, 마셨, 갔었, 갔으니, 가봤으니, 가봐서, 멀고, 멀어, 이든 상관없,
		x, excluded, is out, is too, yesterday, last night`,
	[TokenKind.NEGATION_PREFIX]: `not, no, non, never, nothing, neither, nowhere, dont, doesnt, cant, cannot, wont, isnt, arent,
		except, excluding, exclude, without, avoid, avoiding, skip, forget, minus, besides, instead of, rather than, other than,
		apart from, aside from, away from, outside, outside of, hate, dislike, tired of, sick of, bored of, bored with, done with,
		enough of, allergic to, no more, anything but, anywhere but, everything but, everywhere but, all but, any but,
		any food but, any cuisine but, any place but, any station but, any area but`,
	[TokenKind.CONJUNCTION]: `이랑, 랑, 이든, 이나, 나, 와, 과, 하고, 또는, 혹은, 및, 그리고, 아니면, and, or, nor`,
	[TokenKind.VENUE]: `술집, 주점, 바, 펍, 집, 맛집, 식당, 음식점, 가게, 전문점, 레스토랑, 호프, 호프집, 요리주점, 선술집, 혼술, 혼술집, 혼술바,
		bar, pub, place, spot, restaurant, joint, lounge`,
	[TokenKind.FUNCTION_WORD]: `은, 는, 이, 가, 을, 를, 도, 만, 에, 엔, 의, 로, 으로, 서, 요, 좀, 너무, 넘, 진짜, 정말, 완전, 절대, 제발, 이제, 이젠,
		이미, 오늘, 오늘은, 어제, 지금, 요즘, 이번엔, 딱히, 그닥, 다, 둘 다, 잘, 음식, 요리, 안주, 메뉴, 종류, 류, 계열, 스타일, 같은, 거, 건, 것,
		게, 데, 곳, 먹기, 먹고, 가기, 가고, 마시기, 마시고,
		a, an, the, any, some, for, to, of, into, really, want, wanna, like, feel, feeling, mood, fan, big, go, going, eat, eating,
		drink, have, do, be, looking, interested, fancy, stand, food, cuisine, style, dish, dishes, stuff, anywhere, anything`,
};

export const GRAMMAR_TERMS = Object.entries(WORDS_BY_KIND).flatMap(
	([kind, wordList]) => splitWordList(wordList).map((key) => ({ key, kind })),
);

// Numbers that are not prices. A bare number below 1,000 never is one, so these
// matter where the number is large or runs into the next word.
const NON_PRICE_PATTERNS = [
	/(?<!\d)\d{1,3} ?(시간|시 ?반|시|분|명|인분|인|차|잔|병|층|월|일|살|세|개|석|번|점|위)/g,
	/(?<!\d)\d{1,3} ?([ap]m|oclock|people|persons?|pax|ppl|guests?|of us|min(ute)?s?|hours?|stars?|stops?)\b/g,
	/(?<!\d)\d{1,2}:\d\d|(?<![\d,])[1-9]0대/g,
	/\d[\d,.]*[만천k]? ?(k?m\b|미터|킬로|키로|걸음|년대?|포인트|달러|칼로리|cc\b|ml\b)/g,
	/\d[\d,.]*[만천]?(보(?!다|쌈|문)|개(?!봉|화|롱)|명(?!동|일)|엔|불(?!고기|광|암))/g,
	/\d[\d,.]*k?\+? ?(met(er|re)s?|steps|points|reviews|followers|dollars?|bucks|usd|yen|euros?|k?cal|run|race|tv|screen)\b/g,
	/[$¥€] ?\d[\d,.]*k?|\d{2,4}-\d{3,4}-\d{4}/g,
	/(한|두|세|네|다섯|여섯|일곱|여덟|아홉|열|열한|열두) ?(시간|시(?!청)|명(?!동)|잔|병|사람|자리)/g,
];

export const GRAMMAR_PATTERNS = [
	{ kind: TokenKind.COMMA, pattern: /[,/]/g },
	{ kind: TokenKind.ORDINARY_WORD, pattern: /[.!?;]/g },
	{
		kind: TokenKind.LOCATIVE_PREFIX,
		pattern: /[1-9일이삼사오육칠팔구] ?호선|\bline ?[1-9]\b/g,
	},
	{
		kind: TokenKind.LOCATIVE_SUFFIX,
		pattern: /\d{1,2} ?번? ?출구|\bexit ?(no\.? ?)?\d{1,2}\b(?!,\d)/g,
	},
	{ kind: TokenKind.LOCATIVE_SUFFIX, pattern: /(?<=[a-z] ?)역/g },
	...NON_PRICE_PATTERNS.map((pattern) => ({
		kind: TokenKind.ORDINARY_WORD,
		pattern,
	})),
];
