import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { NO_RECORDS, type Records } from '@/domain/log/records';
import { FORMAT_VERSION } from '@/services/storage/backupFormat';

export interface Entry {
  date?: string;
  /** Null for no reading. */
  odometer: string | null;
  volume: string;
  pricePerUnit?: string;
  totalCost?: string;
  isPartial?: boolean;
  missedBefore?: boolean;
  note?: string;
}

export const UNIT_LABELS = {
  km: 'km',
  mi: 'mi',
  L: 'L',
  galUS: 'US gal',
  galUK: 'UK gal',
  mpgUS: 'MPG (US)',
  mpgUK: 'MPG (UK)',
  l100km: 'L/100km',
  kmL: 'km/L',
};

export function backupOf(records: Records): string {
  return JSON.stringify({ app: 'fuel-log', formatVersion: FORMAT_VERSION, ...records });
}

/** Uses the app as a driver would, by the names on the screen. */
export class Driver {
  constructor(readonly page: Page) {}

  /** What the screen calls something. */
  protected say(name: string | RegExp): string | RegExp {
    return name;
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name: this.say(name), exact: true });
  }

  field(name: string) {
    return this.page.getByLabel(this.say(name), { exact: true }).filter({ visible: true });
  }

  /** Screens behind the one in front are still in the page. */
  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  get rows() {
    return this.page.getByTestId('fill-up-row');
  }

  get dialog() {
    return this.page.getByRole('dialog');
  }

  /** The price in the row that is not chosen. */
  get workedOutPrice() {
    return this.page.getByTestId('worked-out-price');
  }

  stat(id: string) {
    return this.page.getByTestId(`stat-${id}`);
  }

  radio(name: string) {
    return this.page.getByRole('radio', { name: this.say(name), exact: true });
  }

  toggle(name: string) {
    return this.page.getByRole('switch', { name: this.say(name), exact: true });
  }

  // The app steps the browser's history back just after a screen closes. That cuts off a load, so these try again.

  async reload() {
    await expect(() => this.page.reload()).toPass();
  }

  async goTo(address: string) {
    await expect(() => this.page.goto(address)).toPass();
  }

  async press(...names: (string | RegExp)[]) {
    for (const name of names) await this.button(name).click();
  }

  async choose(...names: string[]) {
    for (const name of names) await this.radio(name).click();
  }

  async tab(name: string) {
    await this.page.getByRole('tab', { name: this.say(name) }).click();
  }

  /** Presses the buttons that end an editor, and waits until it has closed. */
  async finish(...names: string[]) {
    await this.press(...names);
    await this.page.getByLabel(this.say('Save'), { exact: true }).waitFor({ state: 'detached' });
  }

  async addVehicle(name: string, ...segments: string[]) {
    await this.press('Add vehicle');
    await this.field('Name').fill(name);
    await this.choose(...segments);
    await this.finish('Save');
  }

  /** Opens the editor and fills it in, without saving. */
  async enterFillUp({ date, odometer, volume, pricePerUnit, totalCost, isPartial, missedBefore, note }: Entry) {
    await this.press('Add fill-up');
    if (date) await this.field('Date').fill(date);
    await (odometer === null ? this.press('No reading') : this.field('Odometer').fill(odometer));
    await this.field('Volume').fill(volume);
    await this.choose(totalCost ? 'Total' : 'Per unit');
    await this.field('Price').fill(totalCost ?? pricePerUnit ?? '1.80');
    if (isPartial !== undefined) await this.toggle('Partial').setChecked(isPartial);
    if (missedBefore) await this.toggle('Missed a fill-up').click();
    if (note) await this.field('Note').fill(note);
  }

  async addFillUp(entry: Entry) {
    await this.enterFillUp(entry);
    await this.finish('Save');
  }

  async pickFromVehicleSheet(name: string) {
    await this.press(/switch vehicle$/, name);
  }

  /** Presses a button that opens the file picker, and gives it the file's text or a file on disk. */
  async chooseFile(button: string, file: string | Buffer | { path: string }, name = 'log.csv') {
    const chooser = this.page.waitForEvent('filechooser');
    await this.press(button);
    const picked =
      typeof file === 'object' && 'path' in file
        ? file.path
        : { name, mimeType: 'text/plain', buffer: Buffer.from(file) };
    await (await chooser).setFiles(picked);
  }

  chooseBackup(file: string | { path: string }) {
    return this.chooseFile('Restore backup', file, 'backup.json');
  }

  /** Presses a button that saves a file, and gives the file's name and contents. */
  async download(button: string) {
    const started = this.page.waitForEvent('download');
    await this.press(button);
    const download = await started;
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  /** Puts records in place by restoring them, from a tab and back to it. */
  async load(records: Records) {
    await this.press('Settings');
    await this.chooseBackup(backupOf(records));
    await this.dialog.getByRole('button', { name: /^(Restore|Replace my data)$/ }).click();
    await expect(this.text(/^Restored/)).toBeVisible({ timeout: 30_000 });
    await this.press('Dismiss', 'Back');
  }

  /** What is stored, by way of a backup, from a tab and back to it. */
  async stored(): Promise<Records> {
    await this.press('Settings');
    const { bytes } = await this.download('Save backup');
    await this.press('Back');
    const { app: _app, formatVersion: _version, savedOn: _day, ...records } = JSON.parse(bytes.toString());
    return { ...NO_RECORDS, ...records };
  }
}
