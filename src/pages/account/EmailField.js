export { EmailField } from '../../widgets';
