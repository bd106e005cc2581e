import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { createOrderSound } from "../orderSound";

jest.mock("expo-audio", () => ({
	createAudioPlayer: jest.fn(),
	setAudioModeAsync: jest.fn(),
}));

let playerCalls;

beforeEach(() => {
	jest.resetAllMocks();
	playerCalls = [];
	createAudioPlayer.mockReturnValue({
		seekTo: async (seconds) => playerCalls.push(`seekTo ${seconds}`),
		play: () => playerCalls.push("play"),
	});
});

test("leaves the audio session alone until the first chime", () => {
	createOrderSound();

	expect(setAudioModeAsync).not.toHaveBeenCalled();
});

test("plays in silent mode without stopping other audio", async () => {
	await createOrderSound().playChime();

	expect(setAudioModeAsync).toHaveBeenCalledWith({
		playsInSilentMode: true,
		interruptionMode: "mixWithOthers",
	});
});

test("plays each chime from its start", async () => {
	const { playChime } = createOrderSound();

	await playChime();
	await playChime();

	expect(playerCalls).toEqual(["seekTo 0", "play", "seekTo 0", "play"]);
});

test("creates one player for simultaneous chimes", async () => {
	const { playChime } = createOrderSound();

	await Promise.all([playChime(), playChime()]);

	expect(createAudioPlayer).toHaveBeenCalledTimes(1);
});
