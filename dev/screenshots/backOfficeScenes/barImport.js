import iconv from "iconv-lite";

const CSV_TEXT = `상호,음식 종류,주소,위도,경도,1인 가격,좌석 수,오픈,마감,휴무일,전화
달빛한잔,일식,서울 중구 을지로 100,37.5657,126.9912,"28,000원",8,오후 6:00,26:00,"일,월",02-000-0000
느린밤,한식,서울 마포구 와우산로 21,37.5512,126.9227,3만원,12석,17:00,24:00,,
바 모퉁이,양식,서울 용산구 이태원로 1,126.9946,37.5345,42000,6,19:00,02:00,,
심야식탁,퓨전,서울 성동구 연무장길 5,37.5446,127.0559,2~3만원,10,6:00,01:00,,`;

export const captureBarImport = async (office) => {
	await office.openAsOperator("/bars/import");
	await office.captureScreen("import");

	await office.chooseFiles({
		"매장 목록.csv": iconv.encode(CSV_TEXT, "cp949"),
	});
	await office.captureScreen("import-wrong-encoding");

	await office.chooseOption("CP949 (Korean Excel)");
	await office.captureScreen("import-preview");

	const routePromise = new Promise((resolve) =>
		office.page.route("**/importBars", resolve),
	);
	await office.pressButton("Import 2 bars");
	const pendingRoute = await routePromise;
	await office.captureScreen("import-progress", { isLoading: true });

	await pendingRoute.abort();
	await office.page.unrouteAll();
	await office.captureScreen("import-interrupted");

	await office.pressButton("Import 2 bars");
	await office.waitForText("Import finished");
	await office.captureScreen("import-finished");
};
