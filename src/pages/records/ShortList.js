export { ShortList } from '../../widgets';
