import { LIMITS } from '@dayround/domain';
import PropTypes from 'prop-types';

import { fill, visitStrings } from '../../localization';
import { Card, Counter, Field, Row, SegmentBar, TextField } from '../../widgets';

const RATINGS = [1, 2, 3, 4, 5].map(id => ({ id, name: String(id) }));

/** What was done and heard about one product. `onChange` gets the fields that changed. */
export const ProductReport = ({ name, entry, ratingError, commentError, onChange }) => (
  <Card title={name}>
    <Field label={visitStrings.feedback} error={ratingError}>
      <SegmentBar
        label={fill(visitStrings.feedbackFor, { name })}
        options={RATINGS}
        value={entry.rating}
        onChange={rating => onChange({ rating })}
      />
    </Field>
    <Row gap={10} wraps>
      <Counter
        label={visitStrings.minutes}
        value={entry.minutes}
        max={LIMITS.minutesPerProduct}
        onChange={minutes => onChange({ minutes })}
      />
      <Counter
        label={visitStrings.samples}
        value={entry.samples}
        max={LIMITS.samplesPerProduct}
        onChange={samples => onChange({ samples })}
      />
    </Row>
    <TextField
      label={fill(visitStrings.commentFor, { name })}
      placeholder={visitStrings.comment}
      isCompact
      multiline
      maxLength={LIMITS.commentLength}
      value={entry.comment}
      error={commentError}
      onChange={comment => onChange({ comment })}
    />
  </Card>
);

ProductReport.propTypes = {
  name: PropTypes.string.isRequired,
  entry: PropTypes.shape({
    minutes: PropTypes.number,
    samples: PropTypes.number,
    rating: PropTypes.number,
    comment: PropTypes.string,
  }).isRequired,
  ratingError: PropTypes.string,
  commentError: PropTypes.string,
  onChange: PropTypes.func.isRequired,
};
