import { pinOf } from '@dayround/domain';
import PropTypes from 'prop-types';
import { useState } from 'react';

import { useLocate, useSelected } from '../../hooks';
import { physicianStrings } from '../../localization';
import { selectActivePhysicians } from '../../selectors';
import { Button, Card, Column, Field, PinMap, Type, pointProp } from '../../widgets';

/** Sets a pin by GPS or by a tap on the map, which opens on the territory. */
export const PinField = ({ pin, error, onChange }) => {
  const physicians = useSelected(selectActivePhysicians);
  // A tap must not move the map under the finger, so only GPS changes what it shows.
  const [focus, setFocus] = useState(() => (pin ? [pin] : physicians.filter(pinOf)));
  const [locate, isLocating] = useLocate(point => {
    setFocus([point]);
    onChange(point);
  });

  return (
    <Field label={physicianStrings.location} error={error}>
      <Card isFlush>
        <Column gap={6} isPadded>
          <Button
            label={physicianStrings.useGps}
            icon="locate-fixed"
            isBusy={isLocating}
            onPress={locate}
          />
          <Type variant="secondary" isCentred>
            {pin ? physicianStrings.pinSet : physicianStrings.pinHint}
          </Type>
        </Column>
        <PinMap
          label={physicianStrings.pinMap}
          pins={pin ? [{ ...pin, id: 'pin', name: physicianStrings.location }] : []}
          focus={focus}
          height={220}
          isInteractive
          onPress={onChange}
        />
      </Card>
    </Field>
  );
};

PinField.propTypes = {
  pin: pointProp,
  error: PropTypes.string,
  onChange: PropTypes.func.isRequired,
};
