import { useRef } from "react";
import { useForm } from "./useForm";

/**
 * A form for a record that colleagues may change too. It sends the `version` on which the
 * editing began, so a save over unseen changes is refused; the next save is an informed one.
 */
export const useVersionedForm = ({ version, send, ...options }) => {
	const versionSeen = useRef(version);
	const form = useForm({
		...options,
		send: values =>
			send({ ...values, version: versionSeen.current }).catch(error => {
				versionSeen.current = error.details?.version ?? versionSeen.current;
				throw error;
			}),
	});
	if (!form.isDirty) versionSeen.current = version;
	return form;
};
