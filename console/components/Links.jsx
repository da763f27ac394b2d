import { Link } from "react-router";
import { DELETED, jobNumber } from "../words";

export const JobLink = ({ id }) => (
	<Link to={`/jobs/${id}`}>
		<code>{jobNumber(id)}</code>
	</Link>
);

export const DriverLink = ({ id, person }) =>
	person ? <Link to={`/drivers/${id}`}>{person.name}</Link> : DELETED;

export const PhoneLink = ({ phone }) => <a href={`tel:${phone}`}>{phone}</a>;
