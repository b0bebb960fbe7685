import { middleOf, pinOf } from '@dayround/domain';
import uniqBy from 'lodash/uniqBy';
import PropTypes from 'prop-types';
import { useDispatch } from 'react-redux';

import { LocalActions, PlanActions } from '../../actions';
import { COLORS } from '../../globalStyles';
import { useAttempt, useLocate, useSelected } from '../../hooks';
import { physicianStrings, planStrings, routeStrings } from '../../localization';
import { DAILY_LOAD, selectDailyLoad } from '../../selectors';
import { Button, ButtonRow, Card, PinMap, Section, SegmentBar, Sheet, Type } from '../../widgets';
import { planProp } from './planProp';

const LOADS = Object.entries(planStrings.loads).map(([id, name]) => ({ id, name }));

const clinicPinsOf = physicians =>
  uniqBy(physicians.filter(pinOf), ({ lat, lng }) => `${lat} ${lng}`).map(
    ({ id, name, lat, lng }) => ({ id, name, lat, lng, color: COLORS.info })
  );

export const PlanOptionsSheet = ({ plan: { cycle, start, physicians }, onClose }) => {
  const dispatch = useDispatch();
  const load = useSelected(selectDailyLoad);
  const [setStart] = useAttempt(({ lat = null, lng = null } = {}) =>
    dispatch(PlanActions.save(cycle, { startLat: lat, startLng: lng }))
  );
  const [locate, isLocating] = useLocate(setStart);

  const pins = clinicPinsOf(physicians);
  const origin = start ?? middleOf(physicians);
  if (origin)
    pins.push({
      id: 'start',
      ...origin,
      name: planStrings.startingPoint,
      label: routeStrings.start,
    });

  return (
    <Sheet title={planStrings.settings} onClose={onClose}>
      <Section title={planStrings.startingPoint}>
        <Card isFlush>
          <PinMap
            label={planStrings.startMap}
            pins={pins}
            height={200}
            isInteractive
            onPress={setStart}
            onPinPress={id => setStart(pins.find(pin => pin.id === id))}
          />
        </Card>
        <Type variant="secondary">
          {start ? planStrings.startChosen : planStrings.startInMiddle}
        </Type>
        <ButtonRow>
          <Button
            label={physicianStrings.useGps}
            icon="locate-fixed"
            fills
            isBusy={isLocating}
            onPress={locate}
          />
          {start && <Button label={planStrings.useMiddle} fills onPress={setStart} />}
        </ButtonRow>
      </Section>
      <Section title={planStrings.dailyLoad}>
        <SegmentBar
          label={planStrings.dailyLoad}
          options={LOADS}
          value={load}
          onChange={id => dispatch(LocalActions.keep(DAILY_LOAD, id))}
        />
        <Type variant="secondary">{planStrings.loadHints[load]}</Type>
      </Section>
    </Sheet>
  );
};

PlanOptionsSheet.propTypes = { plan: planProp.isRequired, onClose: PropTypes.func.isRequired };
