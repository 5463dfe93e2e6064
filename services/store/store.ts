import { byId, type Records } from '@/services/domain/records';
import type { EconomyUnit } from '@/services/domain/units';
import { applyChanges, changesBetween, ERASE, isEmpty } from '@/services/storage/changes';
import { createQueue } from '@/services/storage/queue';
import { readRecords, type Repository } from '@/services/storage/repository';

import { EditRefusedError, type Edit } from './edit';
import { saveEconomyUnit } from './edits/vehicles';
import { checkLimits } from './limits';
import { checkStored, type Checked, type Unreadable } from './unreadable';

/** It refuses once anything else has been stored, since it might then bring back or overwrite the wrong thing. */
function undoOf(before: Records, after: Records): Edit {
  return (records) => {
    if (records !== after) throw new EditRefusedError('That can no longer be undone: the log has changed since.');
    return changesBetween(after, before);
  };
}

/** The stored records, read once and then kept equal to the database. */
export class Store {
  /** An edit waits here, so that it is planned only once the one before it is stored. */
  private readonly inTurn = createQueue();
  private readonly listeners = new Set<() => void>();
  /** By vehicle, the economy unit that is on screen but not yet stored. */
  private readonly unsavedUnits = new Map<string, { unit: EconomyUnit }>();

  private constructor(
    private readonly repository: Repository,
    private state: Checked,
  ) {}

  static async open(openRepository: () => Promise<Repository>): Promise<Store> {
    const repository = await openRepository();
    try {
      return new Store(repository, checkStored(await readRecords(repository)));
    } catch (error) {
      await repository.close();
      throw error;
    }
  }

  get records(): Records {
    return this.state.records;
  }

  get unreadable(): readonly Unreadable[] {
    return this.state.unreadable;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /**
   * Writes an edit in one transaction. The screens see it only once it is stored. Resolves to the edit that
   * undoes it, or to null if it changed nothing, erased everything or settled an unreadable row.
   */
  commit(edit: Edit): Promise<Edit | null> {
    return this.inTurn(async () => {
      const { records: before, unreadable } = this.state;
      const changes = edit(before).filter((change) => !isEmpty(change));
      if (changes.length === 0) return null;
      const records = applyChanges(before, changes);
      checkLimits(changes, before, records);
      await this.repository.apply(changes);
      // Mending or deleting one row can bring back, or take with it, others that memory does not hold.
      this.state = unreadable.length > 0 ? checkStored(await readRecords(this.repository)) : { records, unreadable };
      this.announce();
      const isFinal = changes.includes(ERASE) || this.unreadable.length !== unreadable.length;
      return isFinal ? null : undoOf(before, this.records);
    });
  }

  close(): Promise<void> {
    return this.inTurn(() => this.repository.close());
  }

  /** The active vehicle's, unless another is named. With no vehicle, nothing shows it. */
  readonly economyUnit = (vehicleId = this.records.activeVehicleId): EconomyUnit =>
    this.unsavedUnits.get(vehicleId ?? '')?.unit ?? byId(this.records.vehicles, vehicleId)?.economyUnit ?? 'l100km';

  /** Shows the unit at once and stores it afterwards. Rejects, back on the stored unit, if the last choice fails. */
  async switchEconomyUnit(vehicleId: string, unit: EconomyUnit): Promise<void> {
    const choice = { unit };
    const isLast = () => this.unsavedUnits.get(vehicleId) === choice;
    this.unsavedUnits.set(vehicleId, choice);
    this.announce();
    try {
      await this.commit((records) => (isLast() ? saveEconomyUnit(vehicleId, unit)(records) : []));
    } catch (error) {
      if (isLast()) throw error;
    } finally {
      if (isLast()) this.unsavedUnits.delete(vehicleId);
      this.announce();
    }
  }

  private announce(): void {
    for (const listener of this.listeners) listener();
  }
}
