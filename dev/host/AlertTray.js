import PropTypes from 'prop-types';
import { useSyncExternalStore } from 'react';

/** The phone's notifications. A click is a tap. */
export const AlertTray = ({ alerts }) => {
  const shown = useSyncExternalStore(alerts.onChange, alerts.shown);
  return (
    <fieldset>
      <legend>Alerts</legend>
      {shown.map(alert => (
        <button key={alert.id} type="button" className="alert" onClick={() => alerts.tap(alert)}>
          <b>{alert.title}</b>
          <pre>{alert.body}</pre>
        </button>
      ))}
      {!shown.length && 'None'}
    </fieldset>
  );
};

AlertTray.propTypes = { alerts: PropTypes.objectOf(PropTypes.func).isRequired };
