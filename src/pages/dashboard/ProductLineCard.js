import { StyleSheet, View } from 'react-native';

import { COLORS, GAP } from '../../globalStyles';
import { dashboardStrings } from '../../localization';
import { formatDecimal, formatNumber } from '../../utilities';
import { Card, FirstFew, Row, Touchable, Type } from '../../widgets';
import { cardPropTypes } from './propTypes';
import { useTextScale } from './useTextScale';
import { lineNameOf, spoken } from './wording';

const LEAST_WIDTH = 47;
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
  // A number must not break, so where the columns leave a name no room they go below it.
  const columns = COLUMNS.map(column => {
    const longest = Math.max(
      ...figures.lines.map(line => column.format(line[column.field]).length)
    );
    return { ...column, width: Math.max(LEAST_WIDTH, longest * DIGIT_WIDTH) * scale };
  });

  const renderRow = ({ name, subject, isLine = false, ...values }) => (
    <Row
      key={JSON.stringify(subject)}
      gap={0}
      wraps
      style={[localStyles.row, isLine && localStyles.line]}
    >
      <Type variant={isLine ? 'strong' : 'body'} style={localStyles.name}>
        {name}
      </Type>
      <Row gap={0} wraps style={localStyles.numbers}>
        {columns.map(({ field, figure, format, width }) => (
          <Touchable
            key={field}
            aria-label={spoken(
              `${name}, ${dashboardStrings.columns[field]}`,
              format(values[field])
            )}
            onPress={() => onExplain({ figure, ...subject })}
            style={{ width }}
          >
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
        <Row gap={0} wraps style={[localStyles.row, localStyles.headings]}>
          {columns.map(({ field, width }) => (
            <Type key={field} variant="secondary" style={[localStyles.number, { width }]}>
              {dashboardStrings.columns[field]}
            </Type>
          ))}
        </Row>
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
  name: { flexGrow: 1, paddingVertical: 6 },
  numbers: { flexShrink: 1, justifyContent: 'flex-end' },
  number: { textAlign: 'right' },
});
