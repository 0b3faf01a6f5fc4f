/**
 * One owner's rows while a transaction decides on them. Later commands see what earlier ones wrote,
 * and a command that is refused is undone without touching the database.
 */
export class WorkingSet {
  #db;
  #tables = new Map();
  #undo = [];

  constructor(db) {
    this.#db = db;
  }

  #slots(table) {
    if (!this.#tables.has(table)) this.#tables.set(table, new Map());
    return this.#tables.get(table);
  }

  #slot(table, row) {
    const slots = this.#slots(table);
    // A row whose key the database will assign stands for itself.
    const key = this.#db.table(table).keyOf(row) ?? row;
    if (!slots.has(key)) slots.set(key, {});
    return slots.get(key);
  }

  #set(slot, row) {
    this.#undo.push([slot, slot.row]);
    slot.row = row;
    return row;
  }

  loaded(table, row) {
    Object.assign(this.#slot(table, row), { stored: row, row });
  }

  get(table, key) {
    return this.#slots(table).get(this.#db.table(table).keyOf(key))?.row;
  }

  find(table, values = {}) {
    const fields = Object.keys(values);
    const rows = [];
    for (const { row } of this.#slots(table).values()) {
      if (row && fields.every(field => row[field] === values[field])) rows.push(row);
    }
    return rows;
  }

  insert(table, values) {
    const row = this.#db.table(table).complete(values);
    const slot = this.#slot(table, row);
    if (slot.row) throw new Error(`${table} already has this row`);
    return this.#set(slot, row);
  }

  update(table, key, changes) {
    const slot = this.#slot(table, key);
    if (!slot.row) throw new Error(`A row of ${table} was not loaded`);
    return this.#set(slot, { ...slot.row, ...changes });
  }

  remove(table, key) {
    this.#set(this.#slot(table, key), undefined);
  }

  keep() {
    this.#undo = [];
  }

  undo() {
    for (const [slot, row] of this.#undo.splice(0).reverse()) slot.row = row;
  }

  /** Calls `visit(table, 'insert' | 'update' | 'delete', row)` for each difference from the database. */
  eachChange(visit) {
    for (const [table, slots] of this.#tables) {
      for (const { stored, row } of slots.values()) {
        if (row === stored) continue;
        if (!row) visit(table, 'delete', stored);
        else visit(table, stored ? 'update' : 'insert', row);
      }
    }
  }
}
