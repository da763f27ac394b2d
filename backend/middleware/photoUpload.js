import { MAX_PHOTO_BYTES, Refusal } from "@towtruck/common";
import multer from "multer";

const receive = multer({
	limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1024 },
}).single("photo");

const refusalFor = error =>
	error?.code === "LIMIT_FILE_SIZE"
		? new Refusal("photo_too_large", "A photo can be 5 MB at most.", {
				status: 413,
				field: "photo",
			})
		: new Refusal("invalid_input", 'Send one image in the multipart field "photo".', {
				status: 400,
				field: "photo",
			});

export const photoUpload = (request, response, next) =>
	receive(request, response, error =>
		next(error || !request.file ? refusalFor(error) : undefined),
	);
