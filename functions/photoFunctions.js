import { createHash } from "node:crypto";
import { without } from "es-toolkit";
import { object, string } from "yup";
import { requireOperator } from "./access.js";
import { defineCallable, defineHttpEndpoint } from "./defineFunction.js";
import { idOrderSchema, reorderIds } from "./domain/edits.js";
import { assertBelowLimit, DomainError, ErrorCode } from "./domain/errors.js";
import { MAX_BAR_PHOTO_COUNT, MAX_PHOTO_BYTES } from "./domain/limits.js";
import { PhotoSize } from "./domain/photos.js";
import { createEnumSchema, idSchema } from "./domain/schemas.js";
import { updateBar } from "./repositories/bars.js";

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const PHOTO_ID_LENGTH = 20;

const photoQuerySchema = object({
	id: idSchema,
	size: createEnumSchema(PhotoSize),
}).strict();

/** A photo's bytes never change under its id, so every cache may keep them. */
export const serveBarPhoto = defineHttpEndpoint({
	handler: async ({ firestore, request, response }) => {
		const { id, size } = request.query;
		if (!photoQuerySchema.isValidSync({ id, size }))
			return response.sendStatus(400);

		const [snapshot] = await firestore.getAll(
			firestore.doc(`barPhotos/${id}`),
			{ fieldMask: [size] },
		);
		if (!snapshot.exists) return response.sendStatus(404);

		response.set({
			"Content-Type": "image/jpeg",
			"Cache-Control": "public, max-age=31536000, immutable",
			"X-Content-Type-Options": "nosniff",
		});
		return response.send(snapshot.get(size));
	},
});

const decodeJpeg = (base64) => {
	const bytes = Buffer.from(base64, "base64");
	const isJpeg = JPEG_SIGNATURE.equals(
		bytes.subarray(0, JPEG_SIGNATURE.length),
	);
	if (!isJpeg || bytes.length > MAX_PHOTO_BYTES) {
		throw new DomainError(
			ErrorCode.PHOTO_INVALID,
			`expected a JPEG of at most ${MAX_PHOTO_BYTES} bytes: isJpeg=${isJpeg}, byteCount=${bytes.length}`,
		);
	}
	return bytes;
};

/** `getPhotoIds` receives the bar's current photo ids and the transaction. */
const updateBarPhotos = (context, getPhotoIds) =>
	updateBar(context, context.payload.barId, (bar, transaction) => ({
		photos: getPhotoIds(bar.photos, transaction),
	}));

/** `full` and `thumbnail` are base64. The id derives from them, so a repeated upload adds nothing. */
export const uploadBarPhoto = defineCallable({
	authorize: requireOperator,
	schema: object({
		barId: idSchema,
		full: string().required(),
		thumbnail: string().required(),
	}),
	handler: async (context) => {
		const { firestore, payload } = context;
		const { barId } = payload;
		const full = decodeJpeg(payload.full);
		const thumbnail = decodeJpeg(payload.thumbnail);
		const photoId = createHash("sha256")
			.update(barId)
			.update(full)
			.update(thumbnail)
			.digest("hex")
			.slice(0, PHOTO_ID_LENGTH);

		await updateBarPhotos(context, (photoIds, transaction) => {
			if (photoIds.includes(photoId)) return photoIds;
			assertBelowLimit(
				ErrorCode.PHOTO_LIMIT_REACHED,
				photoIds.length,
				MAX_BAR_PHOTO_COUNT,
			);
			transaction.create(firestore.doc(`barPhotos/${photoId}`), {
				barId,
				full,
				thumbnail,
			});
			return [...photoIds, photoId];
		});
		return { photoId };
	},
});

export const deleteBarPhoto = defineCallable({
	authorize: requireOperator,
	schema: object({ barId: idSchema, photoId: idSchema }),
	handler: (context) =>
		updateBarPhotos(context, (photoIds, transaction) => {
			const { photoId } = context.payload;
			if (photoIds.includes(photoId))
				transaction.delete(context.firestore.doc(`barPhotos/${photoId}`));
			return without(photoIds, photoId);
		}),
});

export const reorderBarPhotos = defineCallable({
	authorize: requireOperator,
	schema: object({ barId: idSchema, photoIds: idOrderSchema }),
	handler: (context) =>
		updateBarPhotos(context, (photoIds) =>
			reorderIds(photoIds, context.payload.photoIds),
		),
});
