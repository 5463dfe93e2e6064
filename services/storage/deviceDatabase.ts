import { connect } from './databaseFile';
import type { OpenRepository } from './repository';
import { SCHEMA_STEPS } from './schemaSteps';
import { openSqliteRepository } from './sqlite';

export const openDeviceRepository: OpenRepository = async (mayBeNew) =>
  openSqliteRepository(await connect(), SCHEMA_STEPS, mayBeNew);
