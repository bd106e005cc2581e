import { spawnSync } from "node:child_process";
import { connect } from "node:net";
import which from "which";
import { LOOPBACK_HOST } from "../addresses.js";
import { SetupError } from "./script.js";

export const assertPrerequisites = () => {
	if (!which.sync("firebase", { nothrow: true })) {
		throw new SetupError(
			"The Firebase CLI is not on PATH; install it with: npm install --global firebase-tools@14",
		);
	}
	// macOS has a `java` command even when no Java is installed, so it has to be run.
	if (spawnSync("java", ["-version"]).status !== 0) {
		throw new SetupError(
			"Java is not on PATH; the Firestore emulator needs Java 17 or later.",
		);
	}
};

const isPortInUse = (port) =>
	new Promise((resolve) => {
		const socket = connect(port, LOOPBACK_HOST, () => {
			socket.destroy();
			resolve(true);
		});
		socket.on("error", () => resolve(false));
	});

/** `ports` maps each server's name to its port. */
export const assertPortsFree = async (ports) => {
	for (const [name, port] of Object.entries(ports)) {
		if (await isPortInUse(port)) {
			throw new SetupError(
				`Port ${port} (${name}) is in use; stop that program, or set PORT_OFFSET=1000 to move every port.`,
			);
		}
	}
};
