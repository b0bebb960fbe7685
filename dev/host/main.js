import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';

import { App } from '../../src/App';
import { createSession } from '../../src/authentication';
import { openWorkspace } from '../../src/Workspace';
import { createBrowserDevice } from './device.js';
import { Panel } from './Panel.js';

// A phone has all its code, so a page must open offline the first time too.
import.meta.glob('../../src/pages/*/**/*Page.js', { eager: true });

// As on a phone, a tab that is not showing is taken off the screen.
enableScreens();

let session;
const { services, controls } = createBrowserDevice(() =>
  session.getState().workspace.store.getState()
);
session = createSession(services, openWorkspace);

createRoot(document.getElementById('phone')).render(<App services={services} session={session} />);

// The body is the phone's screen, so the panel stands beside it.
const panel = Object.assign(document.createElement('aside'), { id: 'panel' });
createRoot(document.documentElement.appendChild(panel)).render(
  <Panel session={session} controls={controls} />
);
