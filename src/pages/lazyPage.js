import { lazy } from 'react';

/** A page whose code first runs when it is opened, which keeps it off the launch path. */
export const lazyPage = (load, name) => lazy(async () => ({ default: (await load())[name] }));
