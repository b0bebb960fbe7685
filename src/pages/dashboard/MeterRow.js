import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { formatPercent } from '../../utilities';
import { Meter, Row, Touchable, Type, styleProp, toneProp } from '../../widgets';
import { spoken } from './wording';

/** A tappable percentage with its bar. A screen reader first hears the `heading` above it. */
export const MeterRow = ({
  name,
  heading,
  ratio,
  mark,
  tone,
  detail,
  remark,
  remarkTone,
  style,
  onPress,
}) => (
  <Touchable
    aria-label={spoken(
      heading ? `${heading}, ${name}` : name,
      formatPercent(ratio),
      detail,
      remark
    )}
    onPress={onPress}
    style={[localStyles.row, style]}
  >
    <Row gap={4}>
      <Type fills>{name}</Type>
      <Type variant="strong">{formatPercent(ratio)}</Type>
    </Row>
    <Meter ratio={ratio} mark={mark} tone={tone} />
    <Row gap={0} wraps style={localStyles.notes}>
      <Type variant="secondary" style={localStyles.detail}>
        {detail}
      </Type>
      {Boolean(remark) && (
        <Type variant="secondary" tone={remarkTone}>
          {remark}
        </Type>
      )}
    </Row>
  </Touchable>
);

MeterRow.propTypes = {
  name: PropTypes.string.isRequired,
  heading: PropTypes.string,
  ratio: PropTypes.number,
  mark: PropTypes.number,
  tone: toneProp,
  detail: PropTypes.string.isRequired,
  remark: PropTypes.string,
  remarkTone: toneProp,
  style: styleProp,
  onPress: PropTypes.func.isRequired,
};

const localStyles = StyleSheet.create({
  row: { gap: 3, justifyContent: 'flex-start' },
  notes: { justifyContent: 'space-between' },
  detail: { marginRight: 6 },
});
