import * as deletion from "../services/accounts/deletion.js";
import * as photos from "../services/accounts/photos.js";
import * as profiles from "../services/accounts/profiles.js";
import * as sessions from "../services/accounts/sessions.js";
import * as signIn from "../services/accounts/signIn.js";

export const handleSendCode = ({ world, input, request }) =>
	signIn.sendCode(world, input.contact, request.ip);

export const handleCheckCode = ({ world, input, request }) =>
	signIn.checkCode(world, input, request.ip);

export const handleRefresh = ({ world, input }) =>
	sessions.refresh(world, input.refresh_token);

export const handleSignOut = ({ world, input }) =>
	signIn.signOut(world, input.refresh_token);

export const handleReadProfile = ({ world, user }) => profiles.read(world, user);

export const handleSaveProfile = ({ world, user, input }) =>
	profiles.save(world, user, input);

export const handleDeleteAccount = ({ world, user }) => deletion.request(world, user);

export const handleUploadPhoto = ({ world, user, request }) =>
	photos.store(world, user, request.file.buffer);

export const handleReadPhoto = async ({ world, user, params, response }) => {
	const jpeg = await photos.read(world, user, params.id);
	response
		.type("jpeg")
		.set("Cache-Control", "private, max-age=3600")
		.vary("Authorization");
	response.send(jpeg);
};

export const handleSetNotifications = ({ world, user, input }) =>
	profiles.setNotifications(world, user, input);
