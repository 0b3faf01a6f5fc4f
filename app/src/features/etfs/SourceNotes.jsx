import { useTranslation } from 'react-i18next';
import { Stack } from '../../shared';
import { SmallPrint } from './SmallPrint';
import { sourceText } from './wording';

const RAISED_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const raised = number => [...String(number)].map(digit => RAISED_DIGITS[digit]).join('');

/** Numbers the distinct sources of many figures, where there is no room to write each beside its figure. */
export function useFootnotes(sources) {
  const { t } = useTranslation('etfs');
  const notes = [...new Set(sources.filter(Boolean).map(source => sourceText(t, source)))];
  return { notes, markOf: source => (source ? `\u00a0${raised(notes.indexOf(sourceText(t, source)) + 1)}` : '') };
}

export function SourceNotes({ footnotes }) {
  return (
    <Stack gap={2}>
      {footnotes.notes.map((note, index) => (
        <SmallPrint key={note}>{`${raised(index + 1)} ${note}`}</SmallPrint>
      ))}
    </Stack>
  );
}
