/** Call it inside the action's own transaction. `details` must hold nothing personal. */
export const record = ({ db, clock }, operator, action, subjectId, details, reason) =>
	db.OperatorAction.insert({
		operator_id: operator.id,
		action,
		subject_id: subjectId,
		details,
		reason,
		at: clock.now(),
	});
