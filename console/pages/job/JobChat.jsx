import { canOperatorWrite, messageSchema } from "@towtruck/common";
import { useState } from "react";
import { v4 as newId } from "uuid";
import { Button } from "../../components/Button";
import { Failure, Field } from "../../components/Fields";
import { Card, TwoLines } from "../../components/Page";
import { Table } from "../../components/Table";
import styles from "../../css/Form.module.css";
import { useForm } from "../../hooks/useForm";
import { call } from "../../services/api";
import { formatTime, nameOf } from "../../words";

const COLUMNS = {
	From: ({ person, at }) => <TwoLines first={nameOf(person)} second={formatTime(at)} />,
	Message: ({ body }) => body,
};

/** A message keeps its id until it is sent, so that a retry never doubles it. */
const Composer = ({ job }) => {
	const [id, setId] = useState(newId);
	const form = useForm({
		schema: messageSchema.pick({ body: true }),
		initial: { body: "" },
		send: values => call("POST", `/jobs/${job.id}/messages`, { data: { ...values, id } }),
		onDone: () => setId(newId()),
	});
	return (
		<form className={styles.form} onSubmit={form.handleSubmit}>
			<Field
				label={
					job.driver_id ? "Write to the customer and the driver" : "Write to the customer"
				}
				{...form.field("body")}
			/>
			<Failure>{form.error?.message}</Failure>
			<div className={styles.buttons}>
				<Button type="submit" kind="primary" isBusy={form.isBusy}>
					Send
				</Button>
			</div>
		</form>
	);
};

export const JobChat = ({ job }) =>
	(job.messages.length > 0 || canOperatorWrite(job)) && (
		<Card title="Chat">
			{job.messages.length > 0 && <Table rows={job.messages} columns={COLUMNS} />}
			{canOperatorWrite(job) && <Composer job={job} />}
		</Card>
	);
