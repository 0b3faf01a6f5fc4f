import { readTypedNumber } from '@brolga/core/typedNumber';
import { getNumberFormatSettings } from 'react-native-localize';

const decimalMark = () => getNumberFormatSettings().decimalSeparator;

/** Reads a numeric field as this device's keypad writes. `unit` and the result are those of `readTypedNumber`. */
export const readNumber = (text, unit) => readTypedNumber(text, { unit, decimalMark: decimalMark() });

/** A formatted figure, made safe to edit: where the comma is the decimal mark, it must not also group thousands. */
export const asTyped = figure => (decimalMark() === ',' ? figure.replace(/,/g, '') : figure);
