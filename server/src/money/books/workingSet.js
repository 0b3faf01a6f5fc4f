/**
 * One owner's rows while a transaction decides on them, each in a slot of `{ stored, row }`. Later commands see what
 * earlier ones wrote, and a command that is refused is undone without touching the database.
 */
export class WorkingSet {
  #tables = new Map();
  #undo = [];

  constructor(db) {
    this.db = db;
  }

  #table(name) {
    let table = this.#tables.get(name);
    if (!table) this.#tables.set(name, (table = { keys: this.db.table(name).keys, slots: [], index: new Map() }));
    return table;
  }

  slots(table) {
    return this.#table(table).slots;
  }

  /** The index has a level for each field of the key, since joining them into one text takes longer than the lookups. */
  slot(table, row) {
    const { keys, slots, index: top } = this.#table(table);
    let index = top;
    // A row whose key the database will assign stands for itself.
    let step = row;
    if (keys.every(field => field in row)) {
      for (let level = 0; level < keys.length - 1; level += 1) {
        step = String(row[keys[level]]);
        index = index.get(step) ?? index.set(step, new Map()).get(step);
      }
      step = String(row[keys.at(-1)]);
    }
    let slot = index.get(step);
    if (!slot) {
      index.set(step, (slot = { stored: undefined, row: undefined }));
      slots.push(slot);
    }
    return slot;
  }

  put(slot, row) {
    this.#undo.push([slot, slot.row]);
    slot.row = row;
    return row;
  }

  keep() {
    this.#undo = [];
  }

  undo() {
    for (const [slot, row] of this.#undo.splice(0).reverse()) slot.row = row;
  }

  /** Calls `visit(table, 'insert' | 'update' | 'delete', slot)` for each difference from the database. */
  eachChange(visit) {
    for (const [table, { slots }] of this.#tables) {
      for (const slot of slots) {
        if (slot.row === slot.stored) continue;
        if (!slot.row) visit(table, 'delete', slot);
        else visit(table, slot.stored ? 'update' : 'insert', slot);
      }
    }
  }
}
