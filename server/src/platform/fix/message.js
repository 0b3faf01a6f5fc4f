import { TAGS } from './tags.js';
import { readCount } from './values.js';

/** Received fields, in their order on the wire. */
class Fields {
  constructor(tags, values) {
    this.tags = tags;
    this.values = values;
  }

  /** The first value of a field, by name or number. An empty one counts as missing. */
  get(name) {
    const place = this.tags.indexOf(TAGS[name] ?? name);
    return (place >= 0 && this.values[place]) || undefined;
  }

  /** The entries of a repeating group. Each starts with the same tag, and the last runs to the end of the message. */
  group(countName) {
    const { tags, values } = this;
    const count = readCount(this.get(countName)) ?? 0;
    const entries = [];
    let start = tags.indexOf(TAGS[countName]) + 1;
    while (entries.length < count && start < tags.length) {
      const next = tags.indexOf(tags[start], start + 1);
      const end = next < 0 ? tags.length : next;
      entries.push(new Fields(tags.slice(start, end), values.slice(start, end)));
      start = end;
    }
    return entries;
  }
}

/** A whole message whose length and checksum were right. */
export class Message extends Fields {
  constructor(tags, values, size) {
    super(tags, values);
    this.size = size;
    this.type = values[2];
    this.seq = readCount(this.get('MsgSeqNum'));
  }

  is(flagName) {
    return this.get(flagName) === 'Y';
  }

  toString() {
    return this.tags.map((tag, place) => `${tag}=${this.values[place].replace(/[^ -~]/g, '?')}`).join('|');
  }
}
