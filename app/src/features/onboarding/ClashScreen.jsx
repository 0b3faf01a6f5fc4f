import { useState } from 'react';
import { Button, RadioGroup, Screen } from '../../shared';
import { useOpenForm } from './fields/context';
import { StepHeading } from './StepHeading';
import { peopleIn, summaryOf } from './summaries';

function describe(part, open) {
  const lines = answers => answers.map(({ value }) => value).join('\n');
  const people = peopleIn(part, open).map(({ name, roles, answers }) => `${name} (${roles})\n${lines(answers)}`);
  return [lines(summaryOf(part, open)), ...people].join('\n\n').trim() || open.t('clash.empty');
}

/** Asks which to keep of the answers that were changed both here and on another device. */
export function ClashScreen({ title }) {
  const open = useOpenForm();
  const { t, kind, autosave } = open;
  const [choices, setChoices] = useState({});
  const isAnswered = autosave.clashes.every(({ name }) => choices[name]);
  const footer = <Button title={t('clash.keep')} disabled={!isAnswered} onPress={() => autosave.settle(choices)} />;
  return (
    <Screen title={title} width="narrow" footer={footer}>
      <StepHeading title={t('clash.title')} about={t('clash.about')} />
      {autosave.clashes.map(({ name, ...sides }) => (
        <RadioGroup
          key={name}
          label={t([`clash.labels.${name}`, `fields.${name}`], { context: kind })}
          options={Object.entries(sides).map(([side, part]) => ({
            value: side,
            label: t(`clash.${side}`),
            hint: describe(part, open),
          }))}
          value={choices[name]}
          onChange={side => setChoices({ ...choices, [name]: side })}
        />
      ))}
    </Screen>
  );
}
