import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { COLORS, GAP, GUTTER } from '../../globalStyles';
import { dashboardStrings } from '../../localization';
import { formatDecimal, formatNumber } from '../../utilities';
import { Card, FirstFew, Row, Touchable, Type, useTextScale } from '../../widgets';
import { cardPropTypes } from './propTypes';
import { lineNameOf, spoken } from './wording';

const LEAST_WIDTH = 47;
const NAME_WIDTH = 110;
const MARGINS = 2 * (GUTTER + GAP + 1);
const DIGIT_WIDTH = 9;

const COLUMNS = [
  { field: 'visits', figure: 'visits', format: formatNumber },
  { field: 'rating', figure: 'ratings', format: ({ ratio }) => formatDecimal(ratio) },
  { field: 'orders', figure: 'orders', format: formatNumber },
  { field: 'units', figure: 'orders', format: formatNumber },
];

const productRow = product => ({ ...product, subject: { productId: product.productId } });

const rowsByLine = ({ lines, products }) =>
  lines.flatMap(({ line, ...totals }) => [
    { ...totals, name: lineNameOf(line), subject: { line }, isLine: true },
    ...products.filter(product => product.line === line).map(productRow),
  ]);

/** Visits detailed, average rating, orders and units, by line and then by product. */
export const ProductLineCard = ({ figures, productId, onExplain }) => {
  const scale = useTextScale();
  const rows = productId ? figures.products.map(productRow) : rowsByLine(figures);
  // A number must not break, so where the columns leave a name no room they go below it. Where
  // they do not fit a row at all, each number takes its heading along.
  const isTable = useWindowDimensions().width - MARGINS >= COLUMNS.length * LEAST_WIDTH * scale;
  const columns = COLUMNS.map(column => {
    const longest = Math.max(
      ...figures.lines.map(line => column.format(line[column.field]).length)
    );
    const width = isTable ? Math.max(LEAST_WIDTH, longest * DIGIT_WIDTH) * scale : '50%';
    return { ...column, width, heading: dashboardStrings.columns[column.field] };
  });
  const renderHeading = ({ heading, width }) => (
    <Type key={heading} variant="secondary" style={[localStyles.number, { width }]}>
      {heading}
    </Type>
  );

  const renderRow = ({ name, subject, isLine = false, ...values }) => (
    <Row
      key={JSON.stringify(subject)}
      gap={0}
      wraps
      style={[localStyles.row, isLine && localStyles.line]}
    >
      <Type
        variant={isLine ? 'strong' : 'body'}
        fills
        style={[localStyles.name, { minWidth: NAME_WIDTH * scale }]}
      >
        {name}
      </Type>
      <Row gap={0} wraps style={[localStyles.numbers, !isTable && localStyles.pairs]}>
        {columns.map(({ field, figure, format, width, heading }) => (
          <Touchable
            key={field}
            aria-label={spoken(`${name}, ${heading}`, format(values[field]))}
            onPress={() => onExplain({ figure, ...subject })}
            style={{ width }}
          >
            {!isTable && renderHeading({ heading })}
            <Type variant={isLine ? 'strong' : 'body'} style={localStyles.number}>
              {format(values[field])}
            </Type>
          </Touchable>
        ))}
      </Row>
    </Row>
  );

  return (
    <Card title={dashboardStrings.linesTitle}>
      <View style={localStyles.table}>
        {isTable && (
          <Row gap={0} wraps style={[localStyles.row, localStyles.headings]}>
            {columns.map(renderHeading)}
          </Row>
        )}
        <FirstFew items={rows} shownAtFirst={12} renderItem={renderRow} />
      </View>
    </Card>
  );
};

ProductLineCard.propTypes = cardPropTypes;

const localStyles = StyleSheet.create({
  table: { marginHorizontal: -GAP, marginBottom: -GAP },
  row: { justifyContent: 'flex-end', paddingHorizontal: GAP },
  headings: { paddingBottom: 6 },
  line: { backgroundColor: COLORS.zebra },
  name: { paddingVertical: 6 },
  numbers: { flexShrink: 1, justifyContent: 'flex-end' },
  pairs: { width: '100%', paddingBottom: 6 },
  number: { textAlign: 'right' },
});
