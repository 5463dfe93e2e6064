import type { Records, Vehicle } from '@/services/domain/records';
import type { EconomyUnit } from '@/services/domain/units';
import { applyChanges } from '@/services/storage/changes';
import { createQueue } from '@/services/storage/queue';
import { readRecords, type Repository } from '@/services/storage/repository';

import { saveEconomyUnit, type Edit } from './edits';

export function activeVehicleOf({ vehicles, activeVehicleId }: Records): Vehicle | undefined {
  return vehicles.find(({ id }) => id === activeVehicleId);
}

/** The stored records, read once and then kept equal to the database. */
export class Store {
  private readonly inTurn = createQueue();
  private readonly listeners = new Set<() => void>();
  /** By vehicle, the economy unit that is on screen but not yet stored. */
  private readonly unsavedUnits = new Map<string, { unit: EconomyUnit }>();

  private constructor(
    private readonly repository: Repository,
    private stored: Records,
  ) {}

  static async open(openRepository: () => Promise<Repository>): Promise<Store> {
    const repository = await openRepository();
    try {
      return new Store(repository, await readRecords(repository));
    } catch (error) {
      await repository.close();
      throw error;
    }
  }

  get records(): Records {
    return this.stored;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Writes an edit in one transaction. The screens see it only once it is stored. */
  commit(edit: Edit): Promise<void> {
    return this.inTurn(async () => {
      const changes = edit(this.stored);
      if (changes.length === 0) return;
      await this.repository.apply(changes);
      this.stored = applyChanges(this.stored, changes);
      this.announce();
    });
  }

  economyUnitOf(vehicle: Vehicle): EconomyUnit {
    return this.unsavedUnits.get(vehicle.id)?.unit ?? vehicle.economyUnit;
  }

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
