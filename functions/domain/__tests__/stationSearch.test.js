import stations from "../../../data/stations.json" with { type: "json" };
import { searchStations } from "../stationSearch.js";

test.each([
	["강남", "강남"],
	["강남역", "강남"],
	["강남".normalize("NFD"), "강남"],
	["Gangnam Station", "강남"],
	["hongdae", "홍대입구"],
	["ㅎㄷㅇㄱ", "홍대입구"],
	["ㅇㅈㄹ3ㄱ", "을지로3가"],
	["홍ㄷ", "홍대입구"],
	["잍", "이태원"],
	["을지로", "을지로3가"],
	["종로 5", "종로5가"],
	["고터", "고속터미널"],
	["문화공원", "동대문역사문화공원"],
	["이태언", "이태원"],
	["kangnam", "강남"],
])("ranks first for %s the station %s", (text, expectedName) => {
	expect(searchStations(text, stations)[0].name).toBe(expectedName);
});

test.each(["", "...", "판교"])("finds nothing for %j", (text) => {
	expect(searchStations(text, stations)).toEqual([]);
});
