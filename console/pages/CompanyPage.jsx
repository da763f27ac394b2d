import { COMPANY_FIELDS, companyFormSchema } from "@towtruck/common";
import { Button } from "../components/Button";
import { Failure, Field } from "../components/Fields";
import { Card, Page } from "../components/Page";
import { Loaded } from "../components/States";
import { showToast } from "../components/Toast";
import forms from "../css/Form.module.css";
import { useRecord } from "../hooks/queries";
import { useVersionedForm } from "../hooks/useVersionedForm";
import { call } from "../services/api";

const CONTROLS = {
	name: { hint: "On Sign-in, in Settings and on receipts." },
	address: { as: "textarea", rows: 3 },
	help_phone: { type: "tel", hint: "Customers ring it when the app cannot help them." },
	tax_rate_pct: {
		label: "Tax rate (%)",
		inputMode: "decimal",
		hint: "Prices include it. Receipts that were already issued keep their rate.",
	},
	terms_url: { inputMode: "url" },
	privacy_url: {
		inputMode: "url",
		hint: (
			<>
				Without one, people read the server's own{" "}
				<a href="/privacy">page on what is kept</a>.
			</>
		),
	},
};

const CompanyForm = ({ company }) => {
	const form = useVersionedForm({
		schema: companyFormSchema,
		version: company.version,
		initial: Object.fromEntries(
			Object.keys(COMPANY_FIELDS).map(name => [name, String(company[name] ?? "")]),
		),
		send: data => call("PUT", "/operator/company", { data }),
		onDone: () => showToast("Company details saved."),
	});
	return (
		<form className={forms.narrowForm} onSubmit={form.handleSubmit}>
			{Object.entries(COMPANY_FIELDS).map(([name, label]) => (
				<Field key={name} label={label} {...CONTROLS[name]} {...form.field(name)} />
			))}
			<Failure>{form.error?.message}</Failure>
			{form.isDirty && (
				<div className={forms.buttons}>
					<Button onClick={form.discard}>Discard</Button>
					<Button type="submit" kind="primary" isBusy={form.isBusy}>
						Save
					</Button>
				</div>
			)}
		</form>
	);
};

export const CompanyPage = () => (
	<Page title="Company">
		<Card>
			<Loaded query={useRecord("/operator/company")}>
				{company => <CompanyForm company={company} />}
			</Loaded>
		</Card>
	</Page>
);
