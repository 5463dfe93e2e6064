import { utf8toStringLoose } from '@exodus/bytes/utf8.js';

// Reads rows straight from a damaged SQLite file, by https://www.sqlite.org/fileformat.html. SQLite itself reaches a row
// only through the schema and every page above it, so one bad page can hide all the rest from it.

export interface StoredRow {
  readonly rowid: number;
  readonly values: readonly unknown[];
}

/** SQLite's default, which the app has never changed. */
const PAGE_SIZE = 4096;
const FILE_HEADER = 100;
const [TABLE_BRANCH, TABLE_LEAF] = [5, 13];
/** Of a record that fits in its page, and the least that stays there of one that does not. */
const [MOST_IN_PAGE, LEAST_IN_PAGE] = [PAGE_SIZE - 35, Math.floor(((PAGE_SIZE - 12) * 32) / 255) - 23];
const INTEGER_SIZES = [0, 1, 2, 3, 4, 6, 8, 8];

/** Reads bytes in turn. Past their end, every byte is NaN. */
class Cursor {
  constructor(
    private readonly bytes: Uint8Array,
    public at = 0,
  ) {}

  integer(size: number): number {
    let value = 0;
    for (let i = 0; i < size; i++) value = value * 256 + (this.bytes[this.at++] ?? NaN);
    return value;
  }

  varint(): number {
    let [value, byte] = [0, 128];
    for (let i = 0; i < 8 && byte >= 128; i++) {
      byte = this.integer(1);
      value = value * 128 + (byte % 128);
    }
    return value;
  }

  take(size: number): Uint8Array {
    return this.bytes.subarray(this.at, (this.at += size));
  }
}

/** Null unless the record's own header accounts for exactly its bytes. */
function valuesOf(record: Uint8Array): unknown[] | null {
  const header = new Cursor(record);
  const headerSize = header.varint();
  const body = new Cursor(record, headerSize);
  const values: unknown[] = [];
  while (header.at < headerSize && body.at <= record.length) {
    const type = header.varint();
    if (type >= 12) values.push(utf8toStringLoose(body.take(Math.floor((type - 12) / 2))));
    else values.push(type === 0 ? null : type >= 8 ? type - 8 : body.integer(INTEGER_SIZES[type] ?? NaN));
  }
  return body.at === record.length ? values : null;
}

export class DatabasePages {
  readonly count: number;

  constructor(private readonly file: Uint8Array) {
    this.count = Math.ceil(file.length / PAGE_SIZE);
  }

  /** Pages count from 1. */
  private bytesOf(page: number): Uint8Array {
    return page >= 1 ? this.file.subarray((page - 1) * PAGE_SIZE, page * PAGE_SIZE) : new Uint8Array();
  }

  private headerOf(page: number) {
    const bytes = this.bytesOf(page);
    const cursor = new Cursor(bytes, page === 1 ? FILE_HEADER : 0);
    const [kind, , cellCount] = [cursor.integer(1), cursor.integer(2), cursor.integer(2), cursor.integer(3)];
    const lastChild = kind === TABLE_BRANCH ? cursor.integer(4) : 0;
    const isTable = (kind === TABLE_BRANCH || kind === TABLE_LEAF) && cellCount! < PAGE_SIZE / 4;
    const cells = Array.from({ length: isTable ? cellCount! : 0 }, () => new Cursor(bytes, cursor.integer(2)));
    return { kind: isTable ? kind : null, cells, lastChild };
  }

  private rowAt(cell: Cursor): StoredRow | null {
    const [size, rowid] = [cell.varint(), cell.varint()];
    if (!(size > 0 && size <= this.file.length)) return null;
    const spilled = LEAST_IN_PAGE + ((size - LEAST_IN_PAGE) % (PAGE_SIZE - 4));
    const record = new Uint8Array(size);
    let part = cell.take(size <= MOST_IN_PAGE ? size : spilled <= MOST_IN_PAGE ? spilled : LEAST_IN_PAGE);
    let [filled, next] = [0, cell.integer(4)];
    while (part.length > 0) {
      record.set(part, filled);
      filled += part.length;
      const overflow = new Cursor(this.bytesOf(next));
      next = overflow.integer(4);
      part = overflow.take(Math.min(size - filled, PAGE_SIZE - 4));
    }
    const values = filled === size && valuesOf(record);
    return values ? { rowid, values } : null;
  }

  /** The rows of a page that holds some, of whichever table. Null stands for one that cannot be read. */
  rowsOn(page: number): (StoredRow | null)[] {
    const { kind, cells } = this.headerOf(page);
    return kind === TABLE_LEAF ? cells.map((cell) => this.rowAt(cell)) : [];
  }

  /** The pages that hold a table's rows, in order. Null stands for one or more that cannot be reached. */
  pagesOfTable(root: number, seen = new Set<number>()): (number | null)[] {
    const { kind, cells, lastChild } = this.headerOf(root);
    if (kind === null || seen.has(root)) return [null];
    seen.add(root);
    if (kind === TABLE_LEAF) return [root];
    return [...cells.map((cell) => cell.integer(4)), lastChild].flatMap((child) => this.pagesOfTable(child, seen));
  }
}
