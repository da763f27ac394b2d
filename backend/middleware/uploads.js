import {
	MAX_PHOTO_BYTES,
	MAX_TRACKS_MB,
	Refusal,
	TRACKS_TOO_LARGE,
} from "@towtruck/common";
import multer from "multer";

/** Middleware that reads one file, from the multipart `field`, into `request.file`. */
const uploadOf = ({ field, what, maxBytes, tooLarge: [code, message] }) => {
	const receive = multer({
		limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 },
	}).single(field);

	const refusalFor = error =>
		error?.code === "LIMIT_FILE_SIZE"
			? new Refusal(code, message, { status: 413, field })
			: new Refusal(
					"invalid_input",
					`Send one ${what} in the multipart field "${field}".`,
					{
						status: 400,
						field,
					},
				);

	const upload = (request, response, next) =>
		receive(request, response, error =>
			next(error || !request.file ? refusalFor(error) : undefined),
		);
	return Object.assign(upload, { field });
};

export const photoUpload = uploadOf({
	field: "photo",
	what: "image",
	maxBytes: MAX_PHOTO_BYTES,
	tooLarge: ["photo_too_large", "A photo can be 5 MB at most."],
});

export const tracksUpload = uploadOf({
	field: "file",
	what: "GPX file",
	maxBytes: MAX_TRACKS_MB * 1024 * 1024,
	tooLarge: ["file_too_large", TRACKS_TOO_LARGE],
});
