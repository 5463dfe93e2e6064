import type { Connection } from './connection';
import { TO_VERSION_1 } from './released/version1';
import { TO_VERSION_2 } from './released/version2';
import { TO_VERSION_3 } from './released/version3';
import { TO_VERSION_4 } from './released/version4';

/** The steps that make each version of the database from the one before. */
export type SchemaSteps = readonly (readonly (string | ((db: Connection) => Promise<unknown>))[])[];

export const SCHEMA_STEPS: SchemaSteps = [TO_VERSION_1, TO_VERSION_2, TO_VERSION_3, TO_VERSION_4];
