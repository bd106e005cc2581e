import { splitWordList } from "./spelling.js";
import { TokenKind } from "./tokens.js";

// Known words give text with no spaces its boundaries, and are never read as typos.
const REQUEST_WORDS = `혼자, 혼자서, 나혼자, 둘이, 둘이서, 친구, 동료, 여자, 여성, 남자, 사람, 인당, 일인, 일인당, 내일, 모레, 주말, 평일, 저녁,
	밤, 새벽, 점심, 오후, 오전, 낮술, 불금, 월요일, 화요일, 수요일, 목요일, 금요일, 토요일, 일요일, 생일, 기념일, 휴일, 매일, 당일, 일찍,
	당장, 잠시, 잠깐, 늦게, 퇴근, 퇴근길, 야근, 회사, 회식, 회의, 기회, 후회, 끝나고, 후에, 전에, 추천, 추천해줘, 찾아줘, 알려줘, 보여줘,
	해줘, 주세요, 부탁, 예약, 신청, 가능, 가능한, 있는, 있어, 있나, 있을까, 없는, 없이, 없나, 없을까, 어디, 아무, 아무거나, 아무데나, 뭐,
	좋은, 좋고, 좋겠, 좋아, 괜찮은, 맛있는, 잘하는, 파는, 하는, 되는, 가는, 먹을, 마실, 싶어, 싶은, 싶다, 갈만한, 할만한, 먹을만한, 마실만한,
	하기, 할래, 갈래, 땡겨, 땡기는, 원해, 조용한, 조용히, 조용하고, 아늑한, 저렴한, 저렴하게, 간단한, 간단히, 간단하게, 가볍게, 깔끔한,
	따뜻한, 뜨끈한, 시원한, 신선한, 매콤한, 얼큰한, 든든한, 근사한, 유명한, 편안한, 편한, 적당한, 무난한, 특별한, 친절한, 한적한, 한산한,
	다양한, 힙한, 핫한, 위한, 매운, 비싼, 비싸, 싼, 분위기, 감성, 가성비, 예산, 가격, 가격대, 금액, 최대, 최소, 이하, 이내, 이상, 미만, 까지, 부터,
	정도, 안쪽, 안으로, 안에서, 아래, 밑으로, 내외, 안팎, 사이, 선에서, 짜리, 쯤, 언더, 한도, 한정, 맥주, 생맥주, 수제맥주, 위스키, 칵테일,
	하이볼, 양주, 술, 식사, 고기, 해산물, 국물, 야식, 간식, 후식, 채식, 도보, 거리, 걸어서, 자리, 좌석, 카운터, 루프탑, 야경, 한강, 음악,
	재즈, 노포, 신상, 인기, 사진, 중심, 공항, 서울, 역시, 그냥, 조금, 인데, 이요, 입니다, 사랑, 상관, 선수, 성공, 한상, 한식구,
	i, im, id, me, my, we, us, you, it, its, is, are, am, was, that, thats, this, there, here, than, then, they, what, whats,
	where, which, with, but, so, if, on, up, out, from, after, before, about, under, below, over, above, less, more, most, least, max,
	within, between, per, each, only, just, maybe, please, pls, thanks, find, show, give, get, grab, need, know, recommend, something,
	somewhere, someplace, another, other, good, great, best, nice, cozy, quiet, chill, cheap, cheaper, budget, price, priced, won,
	spend, cost, expensive, solo, alone, myself, person, people, friend, wife, tonight, today, tomorrow, night, late, now, open, work,
	monday, tuesday, wednesday, thursday, friday, saturday, sunday, dinner, lunch, snack, beer, whisky, whiskey, cocktail, highball,
	drinking, glass, counter, seat, table, music, jazz, view, vibe, walk, far, too, line, seoul, korea, city, one, two, sounds, instead`;

// Words that contain a station or a food, or are one typo away from one.
const LOOKALIKE_WORDS = `이대로, 성수기, 비성수기, 옥수수, 대방어, 마들렌, 약수터, 상수도, 홍길동, 고길동, 마천루, 대청마루, 월계수, 상도덕,
	신사적, 신사답, 신사다운, 삼성페이, 삼성카드, 삼성전자, 생중계, 맞교대, 여름방학, 겨울방학, 시청자, 동대구, 자양강장, 가디건,
	타이밍, 타이트, 타이틀, 타이머, 타이어, 넥타이, 마이타이, 마라톤, 베이커리, 커리어, 버거운, 버거워, 양식장, 통기타, 기타등등, 인도어,
	아메리카노, 프렌치프라이, 와일드터키, 대만족, 백주년, 이만한, 이만큼, 오만가지, 천만에, 스테이, 메시지, 방문, 회원, 사회, 대회, 전시회, 음악회,
	체크인, 사항, 사장, 사상, 사탕, 상당, 마당, 강함, 강아지, 상담, 종류, 건배, 연말, 몰래, 소원, 역사, 성숙, 양심, 한심, 방식,
	일시, 일상, 초반부, 스키, 라면, 라인, 사계절, fine, mine, nine, dine, pine, vine, wink, chai, okay, sure, sole, mole, goto, since, soho,
	nothing but, no matter, dont mind, dont care, cant wait, why not, not only, not just, now on, mai tai, french fries, americano,
	past, paste, pasty, pastor, steam, steal, steady, sneak, speak, streak, plaza, piazza, wide, wind, wing, wife, wise, wipe, wire, win, whine,
	thin, thaw, soul, bunch, branch, crunch, burner, burden, bigger, cheers, cheesy, trench, fresh, raven, carries, dumping, workbook, aside, asking, indie, indoor,
	chines, chain, campaign, tempera, temple, eastern, tavern, america, europe, germany, tuna, single, singing, sing, mango, banjo,
	issue, season, session, mansion, vision, bingo, bongo, hanging, banging, dancing, young, among, along, sudden, hangul, hangang, hanok`;

// No station of the list serves these, and a near miss must not become one.
const PLACES_OUTSIDE_SEOUL = `부산, 대구, 대전, 광주, 인천, 울산, 세종, 제주, 수원, 성남, 분당, 판교, 일산, 고양, 부천, 부평, 안양, 안산, 하남,
	구리, 광명, 과천, 용인, 동탄, 송도, 김포, 파주, 의정부, 춘천, 강릉, 전주, 경주, 청주, 천안, 창원, 포항, 여수, 속초, 해운대, 서면, 광안리,
	야탑, 서현, 모란, 미금, 죽전, 광교, 평택, 오산, 군산, 마산, 양산, 아산, 남산, 강원, 화성, 도쿄, 오사카,
	busan, pusan, daegu, daejeon, gwangju, incheon, ulsan, jeju, suwon, seongnam, bundang, pangyo, ilsan, goyang, bucheon, bupyeong,
	anyang, ansan, hanam, yongin, songdo, gimpo, gangneung, gangwon, jeonju, haeundae, seomyeon, namsan, tokyo, osaka, shinjuku`;

export const ORDINARY_TERMS = [
	...splitWordList(`${REQUEST_WORDS}, ${LOOKALIKE_WORDS}`),
	...splitWordList(PLACES_OUTSIDE_SEOUL).flatMap((key) => [key, `${key}역`]),
].map((key) => ({ key, kind: TokenKind.ORDINARY_WORD }));

// Phrases in which a station, a food, an amount or a negation is none.
export const ORDINARY_PATTERNS = [
	/(여름|겨울) 방학|방학 ?(때|중(?![식국화])|동안|기간|맞|기념|끝|시작|이라|인데)/g,
	/(축구|야구|농구|스포츠|경기|월드컵|영화|티비|tv) ?(중계|시청|개봉)|(중계|시청) ?(보[는면며고기러]|볼|해|하[는며면기]|틀|되는|나오|가능)/g,
	/([23]|야간|근무) ?교대|교대 ?(근무|끝|마치)/g,
	/모유 ?수유|수유 ?(중(?![식국화])|끝|마치)|(교육|학점|과정) ?이수/g,
	/오금이? ?저|미아가? ?[되된됐]|면목이? ?없|(스트레스|매력) ?발산|(비용|회사) ?청구|청구 ?할인|온수 ?나오/g,
	/방이 ?(있|없|따로|넓|많|딸린)|남성 ?(혼자|전용|손님|고객|1인|[한두] ?명)|\d0대 ?남성|대화 ?(하|할|나누|가능|없|환영)/g,
	/강변 ?(뷰|야경|산책|보이|전망|따라)|신사 ?(분위기|숙녀|느낌|같은)|삼성 (페이|카드)/g,
	/(일본|중국|태국|베트남|인도|대만|홍콩|프랑스|독일|스페인|이탈리아|유럽)(인(?!당)|어| ?(친구|사람|동료|손님|여행|출장|노래|음악|영화))/g,
	/기타 ?(연주|공연|라이브|소리|치[는며])|(어쿠스틱|재즈|라이브) ?기타|지 ?마라|싫[지진] ?않/g,
	/만원 ?(지하철|버스|전철)(?! ?\d)|별로 ?(안 ?(비|붐|시끄|멀|먼|매)|없|[가-힣]{1,3}지 ?않)/g,
	/\b(speaks?|speaking|learn|learning|read) (no |any )?(korean|japanese|chinese|french|spanish)\b/g,
	/\b(im|i am|as) (an? )?(korean|japanese|chinese|french|american|italian|indian|german|british|asian)\b/g,
	/\b(korean|japanese|chinese|french|american|italian|indian|thai) (friends?|coworkers?|colleagues?|tourists?|speaking|class|lesson)\b/g,
	/\b(gods|goodness|heavens|petes|times|the) sake\b(?! bar)|\bwestern (seoul|part|side)\b/g,
].map((pattern) => ({ kind: TokenKind.ORDINARY_WORD, pattern }));
