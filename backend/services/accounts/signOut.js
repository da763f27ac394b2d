/** Signing out also ends a driver's shift, so that no motorist waits on an offer to nobody. */
export const createSignOut =
	({ db }, { sessions, duty }) =>
	refreshToken =>
		db.transaction(async () => {
			const accountId = await sessions.end(refreshToken);
			if (accountId) await duty.standDown(accountId);
		});
