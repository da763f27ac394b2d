import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../theme";
import { ErrorNotice } from "./Notice";
import { QueryView, Skeleton } from "./States";

const Gap = () => <View style={styles.gap} />;

/** The items of a paged `query` under a `header`, with every loading and error state. */
export const PagedList = ({ query, header, empty, renderItem, onRefresh }) => {
	const { hasNextPage, isFetching, isFetchingNextPage, isFetchNextPageError } = query;
	const loadMore = () => hasNextPage && !isFetching && query.fetchNextPage();
	return (
		<FlashList
			data={query.data}
			keyExtractor={item => item.id}
			renderItem={({ item }) => renderItem(item)}
			ItemSeparatorComponent={Gap}
			ListHeaderComponent={header}
			ListHeaderComponentStyle={styles.header}
			ListEmptyComponent={
				<QueryView query={query} empty={empty}>
					{() => null}
				</QueryView>
			}
			ListFooterComponent={
				isFetchingNextPage ? (
					<Skeleton count={1} />
				) : (
					<ErrorNotice error={isFetchNextPageError && query.error} onRetry={loadMore} />
				)
			}
			ListFooterComponentStyle={styles.footer}
			contentContainerStyle={styles.list}
			maintainVisibleContentPosition={{ disabled: true }}
			refreshing={false}
			onRefresh={onRefresh}
			onEndReached={loadMore}
		/>
	);
};

const styles = StyleSheet.create({
	list: { padding: SPACE.lg },
	header: { marginBottom: SPACE.lg },
	footer: { marginTop: SPACE.sm },
	gap: { height: SPACE.sm },
});
