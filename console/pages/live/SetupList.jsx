import { Link } from "react-router";
import { Card } from "../../components/Page";
import { useRecord } from "../../hooks/queries";

const STEPS = {
	company: ["/company", "Enter the company's name and help phone", "Customers see them."],
	tariffs: ["/tariffs", "Set a tariff", "No service is offered without one."],
	drivers: ["/drivers", "Approve a driver", "Drivers apply in the app."],
};

/** What a new installation still lacks. It is gone once nothing is. */
export const SetupList = () => {
	const missing = useRecord("/operator/setup").data?.missing ?? [];
	return (
		missing.length > 0 && (
			<Card title="Still to set up">
				<ol>
					{missing.map(step => {
						const [path, task, why] = STEPS[step];
						return (
							<li key={step}>
								<Link to={path}>{task}</Link>. <small>{why}</small>
							</li>
						);
					})}
				</ol>
			</Card>
		)
	);
};
