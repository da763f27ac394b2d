// Expo's web picker drops the whole choice over one file that is no image, without naming it.
export const pickFromLibrary = limit =>
	new Promise(resolve => {
		const input = document.createElement("input");
		const finish = () =>
			resolve(
				[...input.files].map(file => ({
					uri: URL.createObjectURL(file),
					fileName: file.name,
				})),
			);
		Object.assign(input, { type: "file", accept: "image/*", multiple: limit > 1 });
		input.addEventListener("change", finish);
		input.addEventListener("cancel", finish);
		input.click();
	});
