export { useIsMissed } from '../../hooks';
