import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { RecordActions } from '../../actions';
import { COLORS, GAP, SMALL_GAP } from '../../globalStyles';
import { useAttempt, useDayLabel, useNameOf, useSelected, useServices } from '../../hooks';
import { fill, newsStrings } from '../../localization';
import { selectMe, selectPhotoRefusal, selectRecord } from '../../selectors';
import { formatTime, joinParts } from '../../utilities';
import {
  Card,
  ConfirmSheet,
  IconAction,
  Notice,
  Row,
  Tag,
  Type,
  UnsyncedMark,
  recordProp,
} from '../../widgets';
import { PhotoRow } from './PhotoRow';
import { PhotoTile } from './PhotoTile';
import { CATEGORY_TONES } from './wording';

const Post = ({ post }) => {
  const dispatch = useDispatch();
  const { shareText } = useServices();
  const me = useSelected(selectMe);
  const product = useSelected(selectRecord, 'product', post.competitorProductId);
  const reason = useSelected(selectPhotoRefusal, post.id);
  const author = useNameOf('user')(post.authorId);
  const day = useDayLabel()(post.createdAt);
  const [isRemoving, setIsRemoving] = useState(false);

  const category = newsStrings.categories[post.category];
  const title = joinParts(post.competitorName, product?.name);
  const [share] = useAttempt(() => shareText(`${joinParts(title, category)}\n${post.text}`));
  const [remove] = useAttempt(() => dispatch(RecordActions.remove('competitorNews', post.id)));

  return (
    <Card style={localStyles.card}>
      <Row wraps>
        <Type variant="heading" role="heading" fills style={localStyles.title}>
          {title || newsStrings.competitor}
        </Type>
        <UnsyncedMark record={post} />
        <Tag label={category} tone={CATEGORY_TONES[post.category]} />
      </Row>
      <Type>{post.text}</Type>
      <PhotoRow>
        {post.photos.map((id, index) => (
          <PhotoTile key={id} post={post} index={index} />
        ))}
      </PhotoRow>
      {Boolean(reason) && (
        <Notice tone="warning" message={fill(newsStrings.photoLeftOut, { reason })} />
      )}
      <Row gap={0} style={localStyles.foot}>
        <Type variant="secondary" fills style={localStyles.byline}>
          {joinParts(author, `${day}, ${formatTime(post.createdAt)}`)}
        </Type>
        {(me.role === 'admin' || me.id === post.authorId) && (
          <IconAction
            icon="trash-2"
            label={newsStrings.remove}
            color={COLORS.secondary}
            onPress={() => setIsRemoving(true)}
          />
        )}
        <IconAction icon="share-2" label={newsStrings.share} onPress={share} />
      </Row>
      {isRemoving && (
        <ConfirmSheet
          title={newsStrings.removeTitle}
          message={newsStrings.removeMessage}
          confirmLabel={newsStrings.removePost}
          onConfirm={remove}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Card>
  );
};

Post.propTypes = { post: recordProp.isRequired };

export const PostCard = memo(Post);

const localStyles = StyleSheet.create({
  card: { marginBottom: GAP },
  title: { minWidth: '55%' },
  byline: { paddingVertical: SMALL_GAP },
  // The icons' touch areas reach into the card's padding.
  foot: { marginVertical: -SMALL_GAP, marginRight: -SMALL_GAP },
});
