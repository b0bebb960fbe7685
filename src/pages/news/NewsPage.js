import { useNavigation, useScrollToTop } from '@react-navigation/native';
import isEmpty from 'lodash/isEmpty';
import pickBy from 'lodash/pickBy';
import { useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { GAP, GUTTER, layoutStyles } from '../../globalStyles';
import { useParams, usePullToSync, useSelected } from '../../hooks';
import { newsStrings } from '../../localization';
import { selectCompetitorNames } from '../../selectors';
import {
  Button,
  EmptyState,
  NoMatches,
  OlderRecordsState,
  PageFrame,
  Row,
  Select,
} from '../../widgets';
import { ROUTES } from '../routes';
import { PostCard } from './PostCard';
import { useFeed } from './useFeed';
import { CATEGORY_OPTIONS, optionsNamed } from './wording';

const renderPost = ({ item }) => <PostCard post={item} />;

const Feed = () => {
  const navigation = useNavigation();
  const competitors = optionsNamed(useSelected(selectCompetitorNames));
  const [filters, setFilters] = useState({});
  const { posts, older } = useFeed(filters);
  const list = useRef(null);
  useScrollToTop(list);

  const filterOn = (field, label, everything, options) => (
    <Select
      isCompact
      label={label}
      options={[{ id: null, name: everything }, ...options]}
      value={filters[field]}
      onChange={value => setFilters(pickBy({ ...filters, [field]: value }))}
    />
  );
  const toolbar = (posts.length > 0 || !isEmpty(filters)) && (
    <Row>
      {filterOn('competitorName', newsStrings.competitor, newsStrings.allCompetitors, competitors)}
      {filterOn('category', newsStrings.category, newsStrings.allCategories, CATEGORY_OPTIONS)}
    </Row>
  );
  const empty = isEmpty(filters) ? (
    <EmptyState icon="newspaper" title={newsStrings.empty} message={newsStrings.emptyHint} />
  ) : (
    <NoMatches onClear={() => setFilters({})} />
  );

  return (
    <PageFrame
      scrolls={false}
      toolbar={toolbar}
      actions={
        <Button
          label={newsStrings.post}
          icon="pencil"
          kind="filled"
          fills
          onPress={() => navigation.navigate(ROUTES.POST_FORM)}
        />
      }
    >
      <FlatList
        key={JSON.stringify(filters)}
        ref={list}
        data={posts}
        renderItem={renderPost}
        initialNumToRender={5}
        windowSize={5}
        onEndReached={() => older.hasFailed || older.loadMore()}
        ListEmptyComponent={empty}
        ListFooterComponent={<OlderRecordsState older={older} failure={newsStrings.olderFailed} />}
        refreshControl={usePullToSync()}
        contentContainerStyle={[layoutStyles.column, localStyles.feed]}
      />
    </PageFrame>
  );
};

/** After posting, the feed starts afresh, so that no filter or scrolling hides the new post. */
export const NewsPage = () => <Feed key={useParams().postedId} />;

const localStyles = StyleSheet.create({
  feed: { paddingHorizontal: GUTTER, paddingVertical: GAP },
});
