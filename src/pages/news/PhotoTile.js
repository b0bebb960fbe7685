import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';

import { COLORS, layoutStyles } from '../../globalStyles';
import { useSelected } from '../../hooks';
import { fill, generalStrings, newsStrings } from '../../localization';
import { selectIsPhotoKept, selectPhotoUpload } from '../../selectors';
import { formatPercent, joinParts } from '../../utilities';
import { Column, Icon, Meter, Touchable, Type, recordProp } from '../../widgets';
import { ROUTES } from '../routes';
import { usePhoto } from './usePhoto';

const selectUploadRatio = (state, id) =>
  selectPhotoUpload(state)?.id === id ? selectPhotoUpload(state).ratio : null;

const statusOf = ({ isUploaded, isKept, ratio, hasFailed }) => {
  if (isUploaded) return hasFailed ? newsStrings.photoUnavailable : null;
  if (!isKept) return newsStrings.onItsWay;
  if (ratio === null) return newsStrings.waitingToUpload;
  return fill(newsStrings.uploading, { percent: formatPercent(ratio) });
};

/** A post's thumbnail, with how far its photo has got. */
export const PhotoTile = ({ post, index }) => {
  const navigation = useNavigation();
  const id = post.photos[index];
  const isUploaded = post.uploadedPhotos.includes(id);
  const isKept = useSelected(selectIsPhotoKept, id);
  const ratio = useSelected(selectUploadRatio, id);
  const { uri, hasFailed, retry } = usePhoto({
    postId: post.id,
    id,
    size: 'thumbnail',
    isUploaded,
  });

  const status = statusOf({ isUploaded, isKept, ratio, hasFailed });
  const name = fill(newsStrings.photo, { number: index + 1, count: post.photos.length });
  const open = () => {
    const photoIds = isKept ? post.photos : post.uploadedPhotos;
    navigation.navigate(ROUTES.PHOTO, {
      postId: post.id,
      photoIds,
      index: photoIds.indexOf(id),
    });
  };
  return (
    <Touchable
      aria-label={joinParts(name, status)}
      onPress={() => (uri ? open() : hasFailed && retry())}
      style={layoutStyles.fill}
    >
      {Boolean(uri) && (
        <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      )}
      <Column fills style={localStyles.middle}>
        {!uri && status && <Icon name={hasFailed ? 'image-off' : 'image'} size={24} />}
        {!uri && !status && (
          <ActivityIndicator aria-label={generalStrings.loading} color={COLORS.secondary} />
        )}
      </Column>
      {status && (
        <Column gap={2} style={localStyles.status}>
          <Type variant="tag" tone="neutral" isCentred isFixed>
            {status}
          </Type>
          {ratio !== null && <Meter ratio={ratio} />}
        </Column>
      )}
    </Touchable>
  );
};

PhotoTile.propTypes = { post: recordProp.isRequired, index: PropTypes.number.isRequired };

const localStyles = StyleSheet.create({
  middle: { alignItems: 'center', justifyContent: 'center' },
  status: { padding: 4, backgroundColor: COLORS.zebra },
});
