import { LIMITS } from '@dayround/domain';
import union from 'lodash/union';
import without from 'lodash/without';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { COLORS, RADIUS, SMALL_GAP } from '../../globalStyles';
import { useAttempt, useServices } from '../../hooks';
import { fill, newsStrings } from '../../localization';
import { Button, ButtonRow, Column, Field, IconAction, Notice } from '../../widgets';
import { PhotoRow } from './PhotoRow';

const SOURCE_ICONS = { camera: 'camera', library: 'images' };
const most = LIMITS.photosPerPost;
const megabytes = LIMITS.photoBytes / 2 ** 20;

/** Picks a post's photos. Its `value` is a list of the picker's URIs. */
export const PhotoField = ({ value, onChange }) => {
  const { pickPhotos } = useServices();
  const [problem, setProblem] = useState(null);

  const [add] = useAttempt(async source => {
    if (value.length >= most) return setProblem('tooMany');
    const picked = await pickPhotos(source, most - value.length);
    const fitting = picked.photos.filter(({ bytes }) => bytes <= LIMITS.photoBytes);
    const uris = union(
      value,
      fitting.map(({ uri }) => uri)
    );
    // Not every system picker keeps to the limit that it is given.
    if (uris.length > most) setProblem('tooMany');
    else setProblem(fitting.length < picked.photos.length ? 'tooLarge' : picked.problem);
    return onChange(uris.slice(0, most));
  });
  const remove = uri => {
    setProblem(null);
    onChange(without(value, uri));
  };

  return (
    <Field label={fill(newsStrings.photos, { count: value.length, most })}>
      <Column gap={SMALL_GAP}>
        {problem && (
          <Notice
            tone="warning"
            message={fill(newsStrings.photoProblems[problem], { most, megabytes })}
          />
        )}
        <ButtonRow>
          {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
            <Button
              key={source}
              label={newsStrings.sources[source]}
              icon={icon}
              fills
              onPress={() => add(source)}
            />
          ))}
        </ButtonRow>
        <PhotoRow>
          {value.map((uri, index) => (
            <Column key={uri} fills>
              <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
              <View style={localStyles.corner}>
                <IconAction
                  icon="x"
                  label={fill(newsStrings.removePhoto, { number: index + 1 })}
                  onPress={() => remove(uri)}
                />
              </View>
            </Column>
          ))}
        </PhotoRow>
      </Column>
    </Field>
  );
};

PhotoField.propTypes = {
  value: PropTypes.arrayOf(PropTypes.string).isRequired,
  onChange: PropTypes.func.isRequired,
};

const localStyles = StyleSheet.create({
  corner: { alignSelf: 'flex-end', margin: 2, borderRadius: RADIUS, backgroundColor: COLORS.card },
});
