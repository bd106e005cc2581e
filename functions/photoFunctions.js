import { object } from "yup";
import { defineHttpEndpoint } from "./defineFunction.js";
import { PhotoSize } from "./domain/photos.js";
import { createEnumSchema, idSchema } from "./domain/schemas.js";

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
