/** The fields of a `barPhotos` document that hold JPEG bytes. */
export const PhotoSize = { FULL: "full", THUMBNAIL: "thumbnail" };

export const getPhotoUrl = (functionsUrl, photoId, size) =>
	`${functionsUrl}/serveBarPhoto?id=${photoId}&size=${size}`;
