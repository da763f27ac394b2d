import { Card, Input, PhotoPicker, Section } from "../../../components";
import { changeDraft, useDraft } from "../../../stores/draft";

export const Extras = ({ draft: { service, note, photos }, noteError }) => (
	<Section title="For the driver, if you like">
		<Card>
			<Input
				label="Note"
				placeholder="How to find you, or what happened"
				multiline
				value={note}
				error={noteError}
				onChange={text => changeDraft({ note: text })}
			/>
			<PhotoPicker
				label="Photos"
				hint={
					service === "accident_tow" &&
					"Photos of the damage help the driver, and your insurer."
				}
				photos={photos}
				onAdd={uris => changeDraft({ photos: [...useDraft.getState().photos, ...uris] })}
				onRemove={index =>
					changeDraft({ photos: photos.filter((_, at) => at !== index) })
				}
			/>
		</Card>
	</Section>
);
