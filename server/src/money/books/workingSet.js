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

  slots(table) {
    if (!this.#tables.has(table)) this.#tables.set(table, new Map());
    return this.#tables.get(table);
  }

  slot(table, row) {
    const slots = this.slots(table);
    // A row whose key the database will assign stands for itself.
    const key = this.db.table(table).keyOf(row) ?? row;
    if (!slots.has(key)) slots.set(key, {});
    return slots.get(key);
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
    for (const [table, slots] of this.#tables) {
      for (const slot of slots.values()) {
        if (slot.row === slot.stored) continue;
        if (!slot.row) visit(table, 'delete', slot);
        else visit(table, slot.stored ? 'update' : 'insert', slot);
      }
    }
  }
}
