import { createHash } from "node:crypto";
import { range } from "es-toolkit";
import sharp from "sharp";
import { drawBarScene } from "../artwork/barScene.js";
import { createRandom } from "../random.js";

const THUMBNAIL_WIDTH = 420;

/** Stores drawn pictures of `bar` in `barPhotos`, and returns their ids. */
export const seedBarPhotos = (firestore, bar, photoCount) => {
	const firstViewIndex = createRandom(`${bar.name}-view`).getInteger(0, 3);
	return Promise.all(
		range(firstViewIndex, firstViewIndex + photoCount).map(
			async (viewIndex) => {
				const svg = Buffer.from(
					drawBarScene({ seed: bar.name, foodType: bar.foodType, viewIndex }),
				);
				const photoId = createHash("sha256")
					.update(bar.id)
					.update(svg)
					.digest("hex")
					.slice(0, 20);
				await firestore.doc(`barPhotos/${photoId}`).set({
					barId: bar.id,
					full: await sharp(svg).jpeg({ quality: 88 }).toBuffer(),
					thumbnail: await sharp(svg)
						.resize(THUMBNAIL_WIDTH)
						.jpeg({ quality: 88 })
						.toBuffer(),
				});
				return photoId;
			},
		),
	);
};
