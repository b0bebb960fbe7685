export * from './TodayPage';
