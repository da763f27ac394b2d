import { describeKeys, describeProof, proofsOf } from "@towtruck/common";
import { format } from "date-fns/format";
import { StyleSheet, View } from "react-native";
import { Card } from "./Card";
import { Inline, Section } from "./Layout";
import { Photo } from "./Photo";
import { Text } from "./Text";

const formatMoment = at => format(at, "d MMM, HH:mm");

/** The driver's photos, each with its time and place, and where the keys went. */
export const ProofRecord = ({ job }) => {
	const proofs = proofsOf(job);
	const keys = describeKeys(job);
	if (proofs.length === 0 && !keys) return null;
	return (
		<Section title="The driver's record">
			<Card>
				{keys && <Text variant="strong">{keys}</Text>}
				{proofs.map(proof => (
					<Inline key={proof.label}>
						<Photo url={proof.url} label={proof.label} size={88} />
						<View style={styles.words}>
							<Text variant="strong">{proof.label}</Text>
							<Text variant="caption">{describeProof(proof, formatMoment)}</Text>
						</View>
					</Inline>
				))}
			</Card>
		</Section>
	);
};

const styles = StyleSheet.create({ words: { flex: 1, gap: 2 } });
