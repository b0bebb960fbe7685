import PropTypes from 'prop-types';

import { Card } from './Card';
import { FirstFew } from './FirstFew';
import { recordProp } from './propTypes';
import { Section } from './Section';
import { Type } from './Type';

/**
 * A Section with the first few of its rows. With no rows and no `emptyText` it is left out. Other
 * props go to Section.
 */
export const ShortList = ({ items, renderRow, emptyText, ...sectionProps }) =>
  Boolean(items.length || emptyText) && (
    <Section {...sectionProps}>
      {items.length ? (
        <Card isFlush>
          <FirstFew items={items} renderItem={renderRow} />
        </Card>
      ) : (
        <Type variant="secondary">{emptyText}</Type>
      )}
    </Section>
  );

ShortList.propTypes = {
  items: PropTypes.arrayOf(recordProp).isRequired,
  renderRow: PropTypes.func.isRequired,
  emptyText: PropTypes.string,
};
