import PropTypes from 'prop-types';
import { useState } from 'react';

import { fill, physicianStrings } from '../../localization';
import { Button, Card, Section, Type, recordProp } from '../../widgets';

const AT_FIRST = 3;
const MORE_AT_A_TIME = 20;

/** A Section with the first few of its rows, and more on request. Other props go to Section. */
export const ShortList = ({ items, renderRow, emptyText, ...sectionProps }) => {
  const [shown, setShown] = useState(AT_FIRST);
  const count = Math.min(MORE_AT_A_TIME, items.length - shown);
  return (
    <Section {...sectionProps}>
      {items.length > 0 && (
        <Card isFlush>
          {items.slice(0, shown).map(renderRow)}
          {count > 0 && (
            <Button
              label={fill(physicianStrings.showMore, { count })}
              kind="plain"
              onPress={() => setShown(shown + MORE_AT_A_TIME)}
            />
          )}
        </Card>
      )}
      {!items.length && Boolean(emptyText) && <Type variant="secondary">{emptyText}</Type>}
    </Section>
  );
};

ShortList.propTypes = {
  items: PropTypes.arrayOf(recordProp).isRequired,
  renderRow: PropTypes.func.isRequired,
  emptyText: PropTypes.string,
};
