export { Shields as Toasts } from '../controls/shields';
