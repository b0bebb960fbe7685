import { useNameOf } from '../../hooks';
import { counted, fill, visitStrings } from '../../localization';
import { Card, Column, Notice, PageFrame, Row, Tag, Type, recordProp } from '../../widgets';
import { VisitSummary } from './VisitSummary';
import { describeFlagReasons } from './wording';

const REVIEW_TONES = { open: 'warning', accepted: 'success', rejected: 'danger' };

/** A visit that cannot be changed here: a Submitted one, or a colleague's. */
export const VisitRecord = ({ visit }) => {
  const productNameOf = useNameOf('product');
  const userNameOf = useNameOf('user');
  const { flagReview } = visit;

  return (
    <PageFrame>
      <VisitSummary visit={visit} />
      {flagReview && (
        <Notice
          tone={REVIEW_TONES[flagReview]}
          message={[
            fill(visitStrings.flagged, { reasons: describeFlagReasons(visit) }),
            fill(visitStrings.reviews[flagReview], { name: userNameOf(visit.reviewedBy) }),
          ].join(' ')}
        >
          {flagReview !== 'open' && Boolean(visit.reviewNote) && (
            <Type variant="strong">{visit.reviewNote}</Type>
          )}
        </Notice>
      )}
      {Boolean(visit.flagNote) && (
        <Card title={visitStrings.repNote}>
          <Type>{visit.flagNote}</Type>
        </Card>
      )}
      {visit.products.map(({ productId, minutes, samples }) => {
        const { rating, comment } =
          visit.feedback.find(entry => entry.productId === productId) ?? {};
        return (
          <Card key={productId}>
            <Row>
              <Column gap={0} fills>
                <Type variant="heading">{productNameOf(productId)}</Type>
                <Type variant="secondary">
                  {counted(visitStrings.productSummary, samples, { minutes })}
                </Type>
              </Column>
              {rating && <Tag label={fill(visitStrings.rated, { rating })} />}
            </Row>
            {Boolean(comment) && <Type>{comment}</Type>}
          </Card>
        );
      })}
      {Boolean(visit.nextSteps) && (
        <Card title={visitStrings.nextSteps}>
          <Type>{visit.nextSteps}</Type>
        </Card>
      )}
    </PageFrame>
  );
};

VisitRecord.propTypes = { visit: recordProp.isRequired };
