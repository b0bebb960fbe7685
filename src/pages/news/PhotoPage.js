import { useNavigation } from '@react-navigation/native';

import { useHeader, useParams } from '../../hooks';
import { fill, generalStrings, newsStrings } from '../../localization';
import { Button, Notice, PageFrame, Waiting } from '../../widgets';
import { usePhoto } from './usePhoto';
import { ZoomableImage } from './ZoomableImage';

/** One photo of a post. Its thumbnail stands in until the full size has loaded. */
export const PhotoPage = () => {
  const navigation = useNavigation();
  const { postId, photoIds, index } = useParams();
  const id = photoIds[index];
  const thumbnail = usePhoto({ postId, id, size: 'thumbnail' });
  const full = usePhoto({ postId, id, size: 'full' });
  const uri = full.uri ?? thumbnail.uri;
  const title = fill(newsStrings.photo, { number: index + 1, count: photoIds.length });
  useHeader(title);

  const stepTo = (other, label) => (
    <Button
      label={label}
      fills
      disabled={!photoIds[other]}
      onPress={() => navigation.setParams({ index: other })}
    />
  );
  return (
    <PageFrame
      scrolls={false}
      toolbar={
        full.hasFailed && (
          <Notice message={newsStrings.fullSizeUnavailable}>
            <Button label={generalStrings.tryAgain} kind="plain" onPress={full.retry} />
          </Notice>
        )
      }
      actions={
        photoIds.length > 1 && (
          <>
            {stepTo(index - 1, newsStrings.previousPhoto)}
            {stepTo(index + 1, newsStrings.nextPhoto)}
          </>
        )
      }
    >
      {uri ? <ZoomableImage key={id} uri={uri} label={title} /> : !full.hasFailed && <Waiting />}
    </PageFrame>
  );
};
