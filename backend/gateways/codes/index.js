import { createMailSender } from "./mail.js";
import { createSmsSender } from "./sms.js";

/**
 * A sender for each channel that the settings give, of `email` and `phone`. Each is
 * `send(address, { subject, text })`, and rejects with a DeliveryError.
 */
export const createSenders = settings => ({
	...(settings.smtpUrl && { email: createMailSender(settings) }),
	...(settings.smsUrl && { phone: createSmsSender(settings) }),
});
