import { StyleSheet, View } from 'react-native';

import { COLORS, GAP } from '../../globalStyles';
import { dashboardStrings } from '../../localization';
import { formatDecimal, formatNumber } from '../../utilities';
import { Card, Row, Touchable, Type } from '../../widgets';
import { cardPropTypes } from './propTypes';
import { lineNameOf, spoken } from './wording';

const COLUMNS = [
  { field: 'visits', figure: 'visits', format: formatNumber, flex: 1 },
  { field: 'rating', figure: 'ratings', format: ({ ratio }) => formatDecimal(ratio), flex: 1 },
  { field: 'orders', figure: 'orders', format: formatNumber, flex: 1 },
  { field: 'units', figure: 'orders', format: formatNumber, flex: 1.3 },
];

const productRow = product => ({ ...product, subject: { productId: product.productId } });

const rowsByLine = ({ lines, products }) =>
  lines.flatMap(({ line, ...totals }) => [
    { ...totals, name: lineNameOf(line), subject: { line }, isLine: true },
    ...products.filter(product => product.line === line).map(productRow),
  ]);

/** Visits detailed, average rating, orders and units, by line and then by product. */
export const ProductLineCard = ({ figures, productId, onExplain }) => {
  const renderRow = ({ name, subject, isLine = false, ...values }) => (
    <Row
      key={JSON.stringify(subject)}
      gap={0}
      style={[localStyles.row, isLine && localStyles.line]}
    >
      <Type variant={isLine ? 'strong' : 'body'} lines={2} style={localStyles.name}>
        {name}
      </Type>
      {COLUMNS.map(({ field, figure, format, flex }) => (
        <Touchable
          key={field}
          aria-label={spoken(`${name}, ${dashboardStrings.columns[field]}`, format(values[field]))}
          onPress={() => onExplain({ figure, ...subject })}
          style={{ flex }}
        >
          <Type variant={isLine ? 'strong' : 'body'} style={localStyles.number}>
            {format(values[field])}
          </Type>
        </Touchable>
      ))}
    </Row>
  );

  return (
    <Card title={dashboardStrings.linesTitle}>
      <View style={localStyles.table}>
        <Row gap={0} style={[localStyles.row, localStyles.headings]}>
          <View style={localStyles.name} />
          {COLUMNS.map(({ field, flex }) => (
            <Type key={field} variant="secondary" style={[localStyles.number, { flex }]}>
              {dashboardStrings.columns[field]}
            </Type>
          ))}
        </Row>
        {(productId ? figures.products.map(productRow) : rowsByLine(figures)).map(renderRow)}
      </View>
    </Card>
  );
};

ProductLineCard.propTypes = cardPropTypes;

const localStyles = StyleSheet.create({
  table: { marginHorizontal: -GAP, marginBottom: -GAP },
  row: { paddingHorizontal: GAP },
  headings: { paddingBottom: 6 },
  line: { backgroundColor: COLORS.zebra },
  name: { flex: 2.4 },
  number: { textAlign: 'right' },
});
