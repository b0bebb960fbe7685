import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';

import { useNameOf, usePullToSync, useSelected } from '../../hooks';
import { counted, fill, visitStrings } from '../../localization';
import { selectViewer } from '../../selectors';
import { Button, Card, Column, PageFrame, Row, Tag, Type, recordProp } from '../../widgets';
import { ROUTES } from '../routes';
import { ReviewNotice } from './ReviewNotice';
import { VisitOrders } from './VisitOrders';
import { VisitSummary } from './VisitSummary';

/** A visit that cannot be changed here: Submitted, missed, a colleague's, or only on the server. */
export const VisitRecord = ({ visit, isCarried }) => {
  const { navigate } = useNavigation();
  const productNameOf = useNameOf('product');
  const viewer = useSelected(selectViewer);
  const canReview = isCarried && visit.flagReview === 'open' && viewer.oversees(visit.repId);
  const review = () => navigate(ROUTES.FLAGGED_VISITS, { visitId: visit.id }, { pop: true });

  return (
    <PageFrame
      refreshControl={usePullToSync()}
      actions={
        canReview && <Button label={visitStrings.review} kind="filled" fills onPress={review} />
      }
    >
      <VisitSummary visit={visit} isReadOnly />
      {visit.flagReview && <ReviewNotice visit={visit} />}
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
      <VisitOrders visit={visit} />
      {Boolean(visit.nextSteps) && (
        <Card title={visitStrings.nextSteps}>
          <Type>{visit.nextSteps}</Type>
        </Card>
      )}
    </PageFrame>
  );
};

VisitRecord.propTypes = { visit: recordProp.isRequired, isCarried: PropTypes.bool.isRequired };
