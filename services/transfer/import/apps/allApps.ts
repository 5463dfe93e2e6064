import { drivvo } from './drivvo';
import { fuelio } from './fuelio';
import { fuelLog } from './fuelLog';
import { fuelly } from './fuelly';
import { lubeLogger } from './lubeLogger';
import { roadTrip } from './roadTrip';
import { simplyAuto } from './simplyAuto';
import { spritmonitor } from './spritmonitor';

/** The first that recognises a file reads it. */
export const APPS = [fuelLog, drivvo, fuelio, fuelly, spritmonitor, roadTrip, lubeLogger, simplyAuto];
