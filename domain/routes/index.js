export * from './dayRoute.js';
export { drivingMinutes, pathLengthM } from './driving.js';
export { MOST_STOPS, optimiseRoute } from './optimiseRoute.js';
