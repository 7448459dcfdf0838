export { SerialQueue as Lane } from '../model/serial-queue';
