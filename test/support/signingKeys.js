import { generateKeyPairSync } from "node:crypto";

/** Returns a PEM key pair of the kind that Apple issues as a .p8 file. */
export const generateSigningKeys = () =>
	generateKeyPairSync("ec", {
		namedCurve: "P-256",
		privateKeyEncoding: { type: "pkcs8", format: "pem" },
		publicKeyEncoding: { type: "spki", format: "pem" },
	});
