import { resizePhoto } from "../utils/photoResizing.js";
import { callFunction, useCallable, useServerWrite } from "./writes.js";

/** Uploads `files` in order, and stops at the first that fails. */
export const useUploadBarPhotos = () =>
	useServerWrite(async (functions, { barId, files }) => {
		for (const file of files) {
			await callFunction(functions, "uploadBarPhoto", {
				barId,
				...(await resizePhoto(file)),
			});
		}
	});

export const useDeleteBarPhoto = () => useCallable("deleteBarPhoto");

export const useReorderBarPhotos = () => useCallable("reorderBarPhotos");
