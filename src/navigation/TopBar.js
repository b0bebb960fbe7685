import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TextPlaceContext } from '../context';
import { COLORS, GUTTER, layoutStyles } from '../globalStyles';
import { useSelected } from '../hooks';
import { generalStrings, syncStrings } from '../localization';
import { selectIsSaveFailing } from '../selectors';
import { Column, IconAction, Notice, Row, Type } from '../widgets';
import { SyncBadge } from './SyncBadge';

/** The one header. A page sets its words with `useHeader`. */
const TopBar = ({ title, subtitle, onBack }) => {
  const insets = useSafeAreaInsets();
  const isSaveFailing = useSelected(selectIsSaveFailing);
  return (
    <View style={[localStyles.bar, { paddingTop: insets.top }]}>
      <Row
        gap={4}
        style={[layoutStyles.column, localStyles.content, Boolean(onBack) && localStyles.withBack]}
      >
        {onBack && (
          <IconAction
            icon="chevron-left"
            label={generalStrings.back}
            size={26}
            color={COLORS.text}
            onPress={onBack}
          />
        )}
        <Column gap={0} fills>
          {Boolean(title) && (
            <Type variant="title" role="heading" lines={2}>
              {title}
            </Type>
          )}
          {Boolean(subtitle) && (
            <Type variant="secondary" lines={2}>
              {subtitle}
            </Type>
          )}
        </Column>
        <SyncBadge />
      </Row>
      {isSaveFailing && <Notice tone="danger" message={syncStrings.saveFailing} />}
    </View>
  );
};

TopBar.propTypes = { title: PropTypes.string, subtitle: PropTypes.string, onBack: PropTypes.func };

export const renderTopBar = ({ options, back, navigation }) => (
  <TextPlaceContext value="fixed">
    <TopBar title={options.title} subtitle={options.subtitle} onBack={back && navigation.goBack} />
  </TextPlaceContext>
);

const localStyles = StyleSheet.create({
  bar: { backgroundColor: COLORS.card, borderBottomColor: COLORS.line, borderBottomWidth: 1 },
  content: { minHeight: 58, paddingHorizontal: GUTTER, paddingVertical: 4 },
  withBack: { paddingLeft: 4 },
});
