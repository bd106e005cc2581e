import { DomainError, ErrorCode } from "@hanjari/functions/domain/errors";
import { MAX_PHOTO_BYTES } from "@hanjari/functions/domain/limits";

const FULL_MAX_SIDE_PX = 1440;
const THUMBNAIL_MAX_SIDE_PX = 480;
const JPEG_QUALITIES = [0.86, 0.7, 0.5, 0.3, 0.1];

const drawScaledImage = (image, maxSidePx) => {
	const scale = Math.min(1, maxSidePx / Math.max(image.width, image.height));
	const canvas = document.createElement("canvas");
	canvas.width = Math.round(image.width * scale);
	canvas.height = Math.round(image.height * scale);

	const context = canvas.getContext("2d");
	// JPEG has no transparency, and would turn it black.
	context.fillStyle = "white";
	context.fillRect(0, 0, canvas.width, canvas.height);
	context.imageSmoothingQuality = "high";
	context.drawImage(image, 0, 0, canvas.width, canvas.height);
	return canvas;
};

/** Returns base64 at the highest quality that fits MAX_PHOTO_BYTES. */
const encodeJpeg = (canvas) => {
	for (const quality of JPEG_QUALITIES) {
		const [, base64] = canvas.toDataURL("image/jpeg", quality).split(",");
		if (atob(base64).length <= MAX_PHOTO_BYTES) return base64;
	}
	throw new Error(`no JPEG quality fits ${MAX_PHOTO_BYTES} bytes`);
};

/** Returns the `full` and `thumbnail` of an upload. Redrawing also drops the file's EXIF data. */
export const resizePhoto = async (file) => {
	try {
		const image = await createImageBitmap(file);
		return {
			full: encodeJpeg(drawScaledImage(image, FULL_MAX_SIDE_PX)),
			thumbnail: encodeJpeg(drawScaledImage(image, THUMBNAIL_MAX_SIDE_PX)),
		};
	} catch (error) {
		throw new DomainError(
			ErrorCode.PHOTO_INVALID,
			`file=${file.name} cannot be resized: ${error.message}`,
			{
				reason: "unreadable",
				fileName: file.name,
			},
		);
	}
};
