import { byId, type Identity, type Records } from '@/domain/log/records';
import type { EconomyUnit } from '@/domain/numbers/units';
import { applyChanges, ERASE, isEmpty, rememberingDeletions, type Change } from '@/services/storage/changes';
import { createQueue } from '@/services/storage/queue';
import { readRecords, type Repository } from '@/services/storage/repository';
import { memoize } from '@/utils/memoize';

import { checkStored, type Checked, type LeftOut, type Unreadable } from './checkStored';
import { EditRefusedError, type Edit } from './edit';
import { chooseVehicle, saveEconomyUnit } from './edits/vehicles';
import { checkLimits } from './limits';
import { undoing } from './undo';

/** Whether a change leaves the log as it was: a setting, or a record that is saved unchanged. */
function leavesLogAlone(change: Change, { records, damaged }: Checked): boolean {
  if (change.kind !== 'put') return change.kind === 'settings';
  const held: readonly Identity[] = records[change.table];
  const isHeld = (row: Identity) => {
    const stored = byId(held, row.id);
    return !!stored && Object.entries(row).every(([name, value]) => stored[name as keyof Identity] === value);
  };
  return !damaged && change.rows.length === 1 && isHeld(change.rows[0]!);
}

/** A choice that is on screen already. */
interface ShownChoice {
  /** Storing it waits for this. */
  readonly after: Promise<void> | undefined;
  /** Whether no later choice has taken its place. */
  isLast(): boolean;
  forget(): void;
}

/** The stored records, read once and then kept equal to the database. */
export class Store {
  /** An edit waits here, so that it is planned only once the one before it is stored. */
  private readonly inTurn = createQueue();
  private readonly listeners = new Set<() => void>();
  /** By vehicle, the economy unit that is on screen but not yet stored. */
  private readonly unsavedUnits = new Map<string, { unit: EconomyUnit }>();

  /** Makes active the vehicle that is on screen but not yet stored. */
  private withUnsavedVehicle: ((records: Records) => Records) | null = null;

  private changeCount = 0;
  private editsUnderWay = 0;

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
    return this.withUnsavedVehicle?.(this.state.records) ?? this.state.records;
  }

  get unreadable(): readonly Unreadable[] {
    return this.state.unreadable;
  }

  get leftOut(): LeftOut {
    return this.state.leftOut;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** How many times the log has changed. Choosing a vehicle or an economy unit, or noting a backup, is no change. */
  get revision(): number {
    return this.changeCount;
  }

  /** Whether the screens show records that an edit is about to change. */
  readonly isWriting = (): boolean => this.editsUnderWay > 0;

  /**
   * Writes an edit in one transaction, once `after` is done. The screens see it only once it is stored. Resolves to the edit that
   * undoes it, or to null if it changed nothing in the log or erased everything.
   */
  commit(edit: Edit, after?: Promise<void>): Promise<Edit | null> {
    this.editsUnderWay++;
    this.announce();
    return this.inTurn(async () => {
      try {
        await after;
        const before = this.state;
        const changes = await this.write(edit);
        if (changes.every((change) => leavesLogAlone(change, before))) return null;
        this.changeCount++;
        return changes[changes.length - 1] === ERASE ? null : this.undoOf(changes, before);
      } finally {
        this.editsUnderWay--;
        this.announce();
      }
    });
  }

  private async write(edit: Edit): Promise<Change[]> {
    const { records: before, unreadable } = this.state;
    const changes = rememberingDeletions(edit(before, unreadable), before).filter((change) => !isEmpty(change));
    if (changes.length === 0) return changes;
    const records = applyChanges(before, changes);
    checkLimits(changes, before, records);
    await this.repository.apply(changes);
    // Mending or deleting one row can bring back, or take with it, others that memory does not hold.
    const isDamaged = unreadable.length > 0 || changes.some((change) => change.kind === 'put' && change.isDamaged);
    this.state = isDamaged ? checkStored(await readRecords(this.repository)) : { ...this.state, records };
    return changes;
  }

  /** It refuses once the log has changed again, since it might then bring back or overwrite the wrong thing. */
  private undoOf(changes: readonly Change[], before: Checked): Edit {
    const { state: after, revision } = this;
    return (now) => {
      if (this.revision !== revision) throw new EditRefusedError({ code: 'undoLapsed' });
      return undoing(changes, before, after, now);
    };
  }

  close(): Promise<void> {
    return this.inTurn(() => this.repository.close());
  }

  /** The active vehicle's, unless another is named. With no vehicle, nothing shows it. */
  readonly economyUnit = (vehicleId = this.records.activeVehicleId): EconomyUnit =>
    this.unsavedUnits.get(vehicleId ?? '')?.unit ?? byId(this.records.vehicles, vehicleId)?.economyUnit ?? 'l100km';

  /** Shows the unit at once and stores it afterwards. Rejects, back on the stored unit, if the last choice fails. */
  switchEconomyUnit(vehicleId: string, unit: EconomyUnit, after?: Promise<void>): Promise<void> {
    const choice = { unit };
    this.unsavedUnits.set(vehicleId, choice);
    const isLast = () => this.unsavedUnits.get(vehicleId) === choice;
    return this.storeShown(saveEconomyUnit(vehicleId, unit), {
      after,
      isLast,
      forget: () => this.unsavedUnits.delete(vehicleId),
    });
  }

  /** As `switchEconomyUnit`, for the active vehicle. */
  switchVehicle(id: string, after?: Promise<void>): Promise<void> {
    const choice = memoize((records: Records) => ({ ...records, activeVehicleId: id }));
    this.withUnsavedVehicle = choice;
    const isLast = () => this.withUnsavedVehicle === choice;
    return this.storeShown(chooseVehicle(id), { after, isLast, forget: () => (this.withUnsavedVehicle = null) });
  }

  private async storeShown(edit: Edit, { after, isLast, forget }: ShownChoice): Promise<void> {
    this.announce();
    try {
      await this.inTurn(async () => {
        await after;
        if (isLast()) await this.write(edit);
      });
    } catch (error) {
      if (isLast()) throw error;
    } finally {
      if (isLast()) forget();
      this.announce();
    }
  }

  private announce(): void {
    for (const listener of this.listeners) listener();
  }
}
