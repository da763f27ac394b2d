import styles from "../css/Parts.module.css";
import { Button } from "./Button";
import { Empty, Loaded } from "./States";

/** `columns` maps each heading to its cell. Those in `figures` align right, and `wide` gets room. */
export const Table = ({
	rows,
	columns,
	figures = [],
	wide,
	empty,
	keyOf = row => row.id,
}) => {
	if (rows.length === 0) return <Empty>{empty}</Empty>;
	const classOf = heading => {
		if (heading === wide) return styles.wide;
		return figures.includes(heading) ? styles.figure : undefined;
	};
	return (
		<div className={styles.table}>
			<table>
				<thead>
					<tr>
						{Object.keys(columns).map(heading => (
							<th key={heading} scope="col" className={classOf(heading)}>
								{heading}
							</th>
						))}
					</tr>
				</thead>
				<tbody>
					{rows.map(row => (
						<tr key={keyOf(row)}>
							{Object.entries(columns).map(([heading, cellOf]) => (
								<td key={heading} className={classOf(heading)}>
									{cellOf(row)}
								</td>
							))}
						</tr>
					))}
				</tbody>
			</table>
		</div>
	);
};

export const PagedTable = ({ query, ...table }) => (
	<Loaded query={query}>
		{rows => (
			<div className={styles.paged} aria-busy={query.isPlaceholderData}>
				<Table rows={rows} {...table} />
				{query.hasNextPage && (
					<Button isBusy={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
						Show more
					</Button>
				)}
			</div>
		)}
	</Loaded>
);
