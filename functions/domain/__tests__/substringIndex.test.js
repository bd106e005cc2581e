import { listSearchKeys, toSearchKey } from "../substringIndex.js";

const NAME = "Bar 모퉁이 Whisky & Wine";

test.each(["모퉁이", "모퉁이".normalize("NFD"), "BAR모", " wine ", NAME])(
	"finds a name by %j",
	(searchText) => {
		expect(listSearchKeys(NAME)).toContain(toSearchKey(searchText));
	},
);

test("does not find a name by text that it lacks", () => {
	expect(listSearchKeys(NAME)).not.toContain(toSearchKey("모서리"));
});
