import * as company from "../services/company/company.js";
import { renderPrivacyPage } from "../services/company/privacyPage.js";

export const handleRead = ({ world }) => company.read(world);

export const handleSave = ({ world, user, input }) => company.save(world, user, input);

export const handleListMissingSetup = ({ world }) => company.listMissingSetup(world);

export const handleShowPrivacy = async ({ world, request, response }) => {
	const details = await company.read(world);
	const link = details.privacy_url && new URL(details.privacy_url);
	const isElsewhere = link && link.host + link.pathname !== request.host + request.path;
	if (isElsewhere) response.redirect(link.href);
	else response.send(renderPrivacyPage(details));
};
