import { once } from "es-toolkit";
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

/** The chime that tells an owner of new work. */
export const createOrderSound = () => {
	const loadPlayer = once(async () => {
		// The bar's music may be playing from this phone, and its ringer may be off.
		await setAudioModeAsync({
			playsInSilentMode: true,
			interruptionMode: "mixWithOthers",
		});
		return createAudioPlayer(require("../../assets/sounds/chime.wav"));
	});

	return {
		playChime: async () => {
			const player = await loadPlayer();
			await player.seekTo(0);
			player.play();
		},
	};
};
