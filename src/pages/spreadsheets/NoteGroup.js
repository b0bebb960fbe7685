import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, GAP, SMALL_GAP } from '../../globalStyles';
import { fill, importStrings } from '../../localization';
import { formatNumber, joinParts } from '../../utilities';
import { Button, Card, Column, RowList, Section, Sheet, Type, toneProp } from '../../widgets';
import { notesProp } from './propTypes';

const SHOWN_AT_FIRST = 3;

/** Problems or warnings of one kind, each by its line and column. A long list opens in a sheet. */
export const NoteGroup = ({ title, hint, notes, tone }) => {
  const [isOpen, setIsOpen] = useState(false);
  const renderNote = ({ line, column, message }, index) => (
    <Column key={index} gap={0} style={[localStyles.note, index % 2 === 1 && localStyles.striped]}>
      <Type variant="strong" tone={tone}>
        {joinParts(fill(importStrings.line, { line }), column)}
      </Type>
      <Type>{message}</Type>
    </Column>
  );

  return (
    <Section
      title={title}
      detail={formatNumber(notes.length)}
      action={
        notes.length > SHOWN_AT_FIRST && (
          <Button label={importStrings.showAll} kind="plain" onPress={() => setIsOpen(true)} />
        )
      }
    >
      {Boolean(hint) && <Type variant="secondary">{hint}</Type>}
      <Card isFlush>{notes.slice(0, SHOWN_AT_FIRST).map(renderNote)}</Card>
      {isOpen && (
        <Sheet title={title} scrolls={false} onClose={() => setIsOpen(false)}>
          <RowList items={notes} renderRow={renderNote} tabIndex={0} />
        </Sheet>
      )}
    </Section>
  );
};

NoteGroup.propTypes = {
  title: PropTypes.string.isRequired,
  hint: PropTypes.string,
  notes: notesProp.isRequired,
  tone: toneProp.isRequired,
};

const localStyles = StyleSheet.create({
  note: { paddingHorizontal: GAP, paddingVertical: SMALL_GAP, backgroundColor: COLORS.card },
  striped: { backgroundColor: COLORS.zebra },
});
