import { createContext } from 'react';

/** What the entry point handed in: the device's services, the map included. */
export const ServicesContext = createContext(null);

/** The session's actions together with its current state. */
export const SessionContext = createContext(null);

export const ToastContext = createContext(null);

/** The tone that buttons take by default. A tinted ground sets the one that is legible on it. */
export const ToneContext = createContext('accent');

/** Where text stands, as a key of LARGEST_SCALES. What never scrolls away is enlarged less. */
export const TextPlaceContext = createContext('scrolling');

/** True for the pages behind the lock, whose sheets would otherwise show over it. */
export const LockedContext = createContext(false);

/** The fields with an error in one page or sheet: `{ add(view), revealFirst() }`. */
export const FaultsContext = createContext(null);
