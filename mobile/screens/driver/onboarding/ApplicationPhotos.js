import { DRIVER_DOCUMENTS } from "@towtruck/common";
import { Card, PhotoPicker, Section } from "../../../components";

const OnePhoto = ({ value, onChange, ...props }) => (
	<PhotoPicker
		max={1}
		photos={value ? [value] : []}
		onAdd={([photo]) => onChange(photo)}
		{...props}
	/>
);

/** The form's field for each of DRIVER_DOCUMENTS is named after it. */
export const ApplicationPhotos = ({ form }) => (
	<Section title="Photos">
		<Card>
			<OnePhoto
				label="Portrait"
				facing="front"
				hint="Customers see it while you drive to them."
				{...form.field("portrait_url")}
			/>
			{DRIVER_DOCUMENTS.map(name => (
				<OnePhoto key={name} label={name} {...form.field(name)} />
			))}
		</Card>
	</Section>
);
