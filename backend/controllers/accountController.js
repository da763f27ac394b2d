export const handleSendCode = ({ services, input }) =>
	services.signIn.sendCode(input.contact);

export const handleCheckCode = ({ services, input }) => services.signIn.checkCode(input);

export const handleRefresh = ({ services, input }) =>
	services.sessions.refresh(input.refresh_token);

export const handleSignOut = ({ services, input }) =>
	services.signOut(input.refresh_token);

export const handleReadProfile = ({ services, user }) => services.profiles.read(user);

export const handleSaveProfile = ({ services, user, input }) =>
	services.profiles.save(user, input);

export const handleDeleteAccount = ({ services, user }) =>
	services.deletion.request(user);

export const handleUploadPhoto = ({ services, user, request }) =>
	services.photos.store(user, request.file.buffer);

export const handleReadPhoto = async ({ services, user, params, response }) => {
	const jpeg = await services.photos.read(user, params.id);
	response
		.type("jpeg")
		.set("Cache-Control", "private, max-age=3600")
		.vary("Authorization");
	response.send(jpeg);
};
