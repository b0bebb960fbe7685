import { MINUTE_MS } from '@dayround/domain';
import axios from 'axios';
import PropTypes from 'prop-types';
import { useCallback, useEffect, useState } from 'react';

import { syncInBackground } from '../../src/sync';
import { PASSWORD, PEOPLE, emailOf } from '../sample/company.js';
import { AlertTray } from './AlertTray.js';
import { GPS_MODES } from './device.js';

const POLL_MS = 2000;

const checkbox = (label, setting, onChange) => (
  <label htmlFor={setting}>
    <input
      id={setting}
      type="checkbox"
      defaultChecked={sessionStorage[setting] === 'true'}
      onChange={({ target }) => {
        sessionStorage[setting] = target.checked;
        onChange?.(target.checked);
      }}
    />
    {label}
  </label>
);

/** Works the stand-in phone from outside, as the world would a real one. */
export const Panel = ({ session, controls: { connection, foreground, clock, gps, alerts } }) => {
  const [server, setServer] = useState({ aheadMs: 0 });

  // Every tab follows the dev server's clock.
  const follow = useCallback(
    ({ data }) => {
      clock.advance(data.aheadMs - clock.aheadMs);
      setServer(data);
    },
    [clock]
  );
  useEffect(() => {
    const poll = () => navigator.onLine && axios.get('/api/dev/panel').then(follow, () => {});
    const timer = setInterval(poll, POLL_MS);
    poll();
    return () => clearInterval(timer);
  }, [follow]);

  const signInAs = async account => {
    if (session.getState().workspace) await session.signOut();
    await session.signIn({
      serverUrl: session.getState().account.serverUrl,
      email: emailOf(account),
      password: PASSWORD,
    });
  };
  const letPass = minutes =>
    axios
      .post('/api/dev/panel', { advanceMs: minutes * MINUTE_MS })
      .then(follow, () => clock.advance(minutes * MINUTE_MS));

  return (
    <>
      <fieldset>
        <legend>Sample account</legend>
        {Object.keys(PEOPLE).map(account => (
          <button key={account} type="button" onClick={() => signInAs(account)}>
            {account}
          </button>
        ))}
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        {checkbox('No network', 'isOffline', isOffline => connection.turn(!isOffline))}
        {checkbox('In the background', 'isBackground', isBackground =>
          foreground.turn(!isBackground)
        )}
        {checkbox('Biometrics refuse', 'refusesBiometrics')}
        {checkbox('Camera and photos denied', 'deniesPhotos')}
        {checkbox('Storage unreadable at launch', 'failsToRead')}
        {checkbox('A map crashes its page', 'crashesMap')}
        <button type="button" onClick={() => syncInBackground(session)}>
          Run the background task
        </button>
      </fieldset>
      <AlertTray alerts={alerts} />
      <fieldset>
        <legend>GPS</legend>
        <select
          aria-label="GPS"
          onChange={({ target }) => Object.assign(gps, { mode: target.value })}
        >
          {Object.keys(GPS_MODES).map(mode => (
            <option key={mode}>{mode}</option>
          ))}
        </select>
      </fieldset>
      <fieldset>
        <legend>{`Clock, ${server.aheadMs / MINUTE_MS} min ahead`}</legend>
        {[1, 5, 60, 1440].map(minutes => (
          <button
            key={minutes}
            type="button"
            onClick={() => letPass(minutes)}
          >{`+${minutes} min`}</button>
        ))}
      </fieldset>
      {server.mail && (
        <fieldset>
          <legend>{`Mail to ${server.mail.to}`}</legend>
          <pre>{server.mail.text}</pre>
        </fieldset>
      )}
    </>
  );
};

const switchProp = PropTypes.shape({ turn: PropTypes.func });

Panel.propTypes = {
  session: PropTypes.objectOf(PropTypes.func).isRequired,
  controls: PropTypes.shape({
    connection: switchProp,
    foreground: switchProp,
    clock: PropTypes.shape({ aheadMs: PropTypes.number, advance: PropTypes.func }),
    gps: PropTypes.shape({ mode: PropTypes.string }),
    alerts: PropTypes.objectOf(PropTypes.func),
  }).isRequired,
};
