import { FoodType } from "../enums.js";
import { splitWordList } from "./spelling.js";
import { TokenKind } from "./tokens.js";

// A named cuisine outranks a dish, and a dish outranks a hint: "Korean food with
// wine" is Korean. Beer, whisky, highballs and cocktails imply no food type.
const PRIORITY_BY_GROUP = { cuisines: 3, dishes: 2, hints: 1 };

const WORDS_BY_FOOD_TYPE = {
	[FoodType.KOREAN]: {
		cuisines: `한식, 한식당, 한식집, 한정식, 한국식, 한국 음식, 한국 요리, 한국 안주, 한국 술, 코리안,
			포차, 포장마차, 실내포차, 주막, 민속주점, 전통주점, 전통 음식, 우리나라 음식,
			korean, korea food, k-food, hansik, pocha, pojangmacha, jumak`,
		dishes: `파전, 해물파전, 김치전, 감자전, 육전, 녹두전, 부추전, 배추전, 굴전, 동태전, 호박전, 모둠전, 모듬전, 전집,
			전 맛집, 전이랑, 부침개, 빈대떡, 김치, 두부김치, 묵은지, 찌개, 찌게, 김치찌개, 김치찌게, 된장찌개, 부대찌개, 순두부,
			청국장, 전골, 국밥, 해장국, 순댓국, 순대, 감자탕, 설렁탕, 곰탕, 삼계탕, 갈비탕, 매운탕, 알탕, 해물탕, 조개탕, 홍합탕,
			연포탕, 추어탕, 육개장, 닭볶음탕, 닭도리탕, 닭한마리, 백숙, 찜닭, 닭갈비, 닭발, 닭똥집, 오돌뼈, 삼겹살, 삼겹, 오겹살,
			냉삼, 삼쏘, 목살, 항정살, 갈매기살, 차돌박이, 껍데기, 고깃집, 고기집, 갈비, 갈비찜, 불고기, 제육, 두루치기, 한우,
			육회, 육사시미, 뭉티기, 곱창, 대창, 막창, 곱도리탕, 족발, 보쌈, 수육, 편육, 홍어, 삼합, 과메기, 골뱅이, 노가리, 먹태,
			낙지, 산낙지, 낙곱새, 주꾸미, 쭈꾸미, 오징어볶음, 꼼장어, 아귀찜, 아구찜, 해물찜, 게장, 꼬막, 조개구이, 물회, 막회,
			떡볶이, 떡뽁이, 분식, 김밥, 비빔밥, 냉면, 칼국수, 막국수, 수제비, 잡채, 도토리묵, 계란말이, 계란찜, 번데기, 백반, 집밥,
			치맥, 통닭, 양념치킨, jeon, pajeon, bindaetteok, kimchi, kimchee, jjigae, jigae, army stew, sundubu, gukbap,
			gamjatang, samgyetang, jjimdak, dakgalbi, dakbal, samgyeopsal, samgyupsal, kbbq, galbi, kalbi, bulgogi,
			jeyuk, hanwoo, yukhoe, gopchang, makchang, jokbal, bossam, golbaengi, sannakji, tteokbokki, ddeokbokki,
			topokki, gimbap, kimbap, bibimbap, naengmyeon, japchae, banchan, chimaek`,
		hints: `막걸리, 막걸리집, 동동주, 탁주, 전통주, 우리술, 가양주, 복분자주, 백세주, 소주, 쏘주, 소맥, 쏘맥, 참이슬, 치킨, 횟집,
			makgeolli, makkoli, makgeoli, makoli, dongdongju, soju, somaek, pork belly, fried chicken`,
	},
	[FoodType.JAPANESE]: {
		cuisines: `일식, 일식당, 일식집, 일본, 일본식, 일본풍, 재패니즈, 이자카야, 이자까야, 이자카아, 이쟈카야, 로바다야끼, 로바타야키,
			타치노미, 갓포, japanese, japan, jpn, ilsik, washoku, izakaya, isakaya, robata, robatayaki, kappo`,
		dishes: `초밥, 스시, 사시미, 오마카세, 오마까세, 가이세키, 야키토리, 야끼토리, 야끼도리, 야키니쿠, 야끼니꾸, 야키소바, 야끼소바,
			쿠시카츠, 쿠시야키, 라멘, 라맨, 츠케멘, 우동, 소바, 돈카츠, 돈까스, 돈가스, 규카츠, 카츠, 덴푸라, 텐푸라, 뎀뿌라, 텐동,
			규동, 가츠동, 사케동, 부타동, 카이센동, 돈부리, 오코노미야키, 오코노미야끼, 오꼬노미야끼, 타코야키, 타코야끼, 타코와사비,
			몬자야키, 스키야키, 스끼야끼, 데판야끼, 테판야키, 샤브샤브, 나베, 모츠나베, 가라아게, 가라게, 치킨난반, 후토마키, 시메사바,
			나가사키 짬뽕, 나가사끼 짬뽕, 오뎅바, 참치회, sushi, sashimi, nigiri, omakase, kaiseki, yakitori, yakiniku, yakisoba,
			kushikatsu, kushiyaki, ramen, udon, soba, tonkatsu, donkatsu, katsu, tempura, donburi, gyudon, okonomiyaki, takoyaki,
			sukiyaki, teppanyaki, teriyaki, shabu shabu, nabe, motsunabe, karaage, gyoza, oden, unagi, edamame, onigiri`,
		hints: `사케, 사께, 사케바, 니혼슈, 일본주, 준마이, 다이긴조, 정종, 쇼츄, 쇼추, 우메슈, 오뎅, 오뎅탕, 꼬치, 꼬치구이, 닭꼬치, 회,
			숙성회, 연어회, 교자, sake, nihonshu, junmai, daiginjo, shochu, umeshu, chuhai, miso, wagyu`,
	},
	[FoodType.WESTERN]: {
		cuisines: `양식, 양식당, 양식집, 경양식, 서양, 서양식, 웨스턴, 유럽, 유럽식, 이탈리안, 이탈리아, 이태리, 프렌치, 프랑스,
			스페인, 스페니시, 스패니시, 미국식, 미국 음식, 아메리칸, 멕시칸, 멕시코, 독일, 영국식, 아이리시, 아이리쉬, 그리스, 지중해,
			비스트로, western, european, italian, italy, french, spanish, american, mexican, tex-mex, german, british, irish, greek,
			portuguese, mediterranean, yangsik, bistro, brasserie, trattoria, osteria, gastropub, steakhouse, pizzeria`,
		dishes: `파스타, 스파게티, 까르보나라, 카르보나라, 알리오올리오, 봉골레, 라자냐, 뇨끼, 라비올리, 리조또, 리소토, 피자, 피맥,
			스테이크, 버거, 햄버거, 수제버거, 버맥, 핫도그, 샌드위치, 타파스, 핀초, 감바스, 빠에야, 파에야, 하몽, 샤퀴테리, 샤퀴트리,
			프로슈토, 잠봉, 부라타, 카프레제, 브루스케타, 카르파초, 라따뚜이, 퐁듀, 치즈 플래터, 치즈 플레이트, 피시앤칩스, 피쉬앤칩스,
			학센, 슈바인학센, 폭립, 버팔로윙, 타코, 나초, 퀘사디아, 부리또, 브리또, 파히타, 브런치,
			pasta, spaghetti, carbonara, lasagna, gnocchi, ravioli, risotto, pizza, steak, burger, hamburger, cheeseburger,
			hot dog, sandwich, sandwiches, tapas, pintxo, gambas, paella, jamon, charcuterie, prosciutto, burrata, bruschetta,
			carpaccio, fondue, cheese board, cheese plate, cheese platter, fish and chips, fish n chips, fish chips, schnitzel,
			bratwurst, brisket, buffalo wing, taco, nacho, quesadilla, burrito, fajita, brunch`,
		hints: `와인, 와인바, 내추럴와인, 샴페인, 상그리아, 샹그리아, 뱅쇼, 치즈, 소시지, 소세지,
			wine, wine bar, champagne, prosecco, sangria, vino, cheese, sausage`,
	},
	[FoodType.ASIAN]: {
		cuisines: `아시안, 아시아, 동남아, 동남아시아, 중식, 중식당, 중식집, 중국, 중국집, 중국식, 중화요리, 중화 음식, 중화풍, 중화식,
			중화주점, 중화포차, 차이니즈, 사천식, 사천요리, 사천 음식, 쓰촨, 광둥, 광동식, 홍콩, 홍콩식, 대만, 대만식, 태국, 태국식, 타이,
			베트남, 월남, 인도, 인도식, 인디안, 네팔, 인도네시아, 말레이시아, 싱가포르, 필리핀, 라오스,
			asian, asia, chinese, china, korean chinese, sichuan, szechuan, cantonese, hong kong, taiwanese, taiwan, thai, thailand,
			vietnamese, vietnam, viet, indian, india, nepali, nepalese, indonesian, malaysian, singaporean, filipino, jungsik`,
		dishes: `짜장, 짜장면, 자장면, 짬뽕, 탕수육, 꿔바로우, 깐풍기, 유린기, 양장피, 팔보채, 유산슬, 고추잡채, 멘보샤, 마파두부, 동파육,
			어향가지, 지삼선, 칠리새우, 크림새우, 북경오리, 베이징덕, 마라, 마라탕, 마라샹궈, 마라롱샤, 훠궈, 딤섬, 샤오롱바오, 탄탄면,
			우육면, 양꼬치, 양갈비, 쌀국수, 분짜, 반미, 반쎄오, 월남쌈, 짜조, 팟타이, 똠얌, 똠얌꿍, 똠양꿍, 쏨땀, 푸팟퐁커리, 뿌팟퐁커리,
			그린커리, 나시고렝, 미고렝, 락사, 탄두리, 탄두리 치킨, 버터치킨, 마살라, 비리야니,
			jajangmyeon, jjajangmyeon, jjamppong, tangsuyuk, mapo tofu, mapo dubu, kung pao, peking duck, chow mein, mala, malatang,
			hot pot, dim sum, xiaolongbao, wonton, lamb skewer, yangkkochi, pho, bun cha, banh mi, banh xeo, spring roll,
			pad thai, tom yum, tom yam, som tam, green curry, nasi goreng, laksa, satay, tandoori, tikka, masala, butter chicken,
			biryani, naan, samosa`,
		hints: `고량주, 연태, 연태고량주, 빼갈, 백주, 바이주, 칭따오, 칭다오, 커리, 카레,
			baijiu, kaoliang, tsingtao, curry, curries, dumpling, rice noodle`,
	},
	[FoodType.OTHER]: {
		cuisines: `기타, 중동, 터키, 튀르키예, 아랍, 아프리카, 모로코, 우즈벡, 무국적,
			other food, other cuisine, middle eastern, turkish, lebanese, african, moroccan, ethiopian, uzbek`,
		dishes: `케밥, 후무스, 팔라펠, kebab, hummus, falafel, shawarma`,
		hints: `퓨전, fusion`,
	},
};

export const FOOD_TERMS = Object.entries(WORDS_BY_FOOD_TYPE).flatMap(
	([foodType, wordsByGroup]) =>
		Object.entries(wordsByGroup).flatMap(([group, wordList]) =>
			splitWordList(wordList).map((key) => ({
				key,
				kind: TokenKind.FOOD,
				value: foodType,
				priority: PRIORITY_BY_GROUP[group],
			})),
		),
);
