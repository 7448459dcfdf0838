import type { Sql } from '../../core/model/ports';
import { connect } from './connect';
import type { Handover } from './types';

/** A phone runs one copy of the app, so there is nobody to hand over to. */
export const openDatabase: (handover: Handover) => Promise<Sql> = () => connect('NORMAL');
