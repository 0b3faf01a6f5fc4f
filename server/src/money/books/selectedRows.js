function has(row, values) {
  for (const field in values) if (row[field] !== values[field]) return false;
  return true;
}

/**
 * The part of a working set that one command selected. A question that its selections cannot answer throws, so that
 * "not loaded" never passes for "does not exist", and no result depends on the other commands in a batch.
 */
export class SelectedRows {
  #set;
  #selections;
  #written = new Set();

  constructor(set, selections) {
    this.#set = set;
    this.#selections = selections;
  }

  /** A row that this transaction has changed cannot be tested against a `where`, so it is taken to meet it. */
  #isSelected(table, slot) {
    const { row, stored } = slot;
    const selects = ({ from, by, slots }) =>
      from === table && (slots.has(slot) || (row && row !== stored && has(row, by)));
    return this.#written.has(slot) || this.#selections.some(selects);
  }

  #checkAsked(table, values, isWhole) {
    const answers = ({ from, by, where, latest }) =>
      from === table && has(values, by) && !(isWhole && (where || latest));
    if (!this.#selections.some(answers)) throw new Error(`The command did not load these rows of ${table}`);
  }

  #put(slot, row) {
    this.#written.add(slot);
    return this.#set.put(slot, row);
  }

  get(table, key, slot = this.#set.slot(table, key)) {
    return this.#isSelected(table, slot) ? slot.row : this.#checkAsked(table, key);
  }

  #matching(table, values, isWanted) {
    const rows = [];
    for (const slot of this.#set.slots(table))
      if (slot.row && has(slot.row, values) && isWanted(slot)) rows.push(slot.row);
    return rows;
  }

  /** With `isWhole`, a selection that a `where` or `latest` narrows will not do. */
  find(table, values, { isWhole } = {}) {
    this.#checkAsked(table, values, isWhole);
    return this.selected(table, values);
  }

  selected(table, values) {
    return this.#matching(table, values, slot => this.#isSelected(table, slot));
  }

  findAdded(table, values) {
    return this.#matching(table, values, slot => !slot.stored);
  }

  insert(table, values) {
    const row = this.#set.db.table(table).complete(values);
    const slot = this.#set.slot(table, row);
    if (slot.row) throw new Error(`${table} already has this row`);
    return this.#put(slot, row);
  }

  update(table, key, changes) {
    const slot = this.#set.slot(table, key);
    const row = this.get(table, key, slot);
    if (!row) throw new Error(`${table} has no such row`);
    return this.#put(slot, { ...row, ...changes });
  }

  remove(table, key) {
    if (this.get(table, key)) this.#put(this.#set.slot(table, key), undefined);
  }
}
