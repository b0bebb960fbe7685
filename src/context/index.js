import { createContext } from 'react';

/** What the entry point handed in: the device's services, the map included. */
export const ServicesContext = createContext(null);

/** The session's actions together with its current state. */
export const SessionContext = createContext(null);

export const ToastContext = createContext(null);

/** The tone that buttons take by default. A tinted ground sets the one that is legible on it. */
export const ToneContext = createContext('accent');
