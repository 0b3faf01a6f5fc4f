import { describeRoles } from '@brolga/core/onboarding/answers';
import { draftPersonSchema } from '@brolga/core/onboarding/draft';
import { structureOf } from '@brolga/core/onboarding/kinds';
import { isOnRecord, personSchema } from '@brolga/core/onboarding/people';
import { useState } from 'react';
import { Badge, Button, Checkbox, Icon, ListRow, PersonAvatar, Stack, Text, useConfirm } from '../../../shared';
import { makeStyles, radius, space } from '../../../theme';
import { AddressFields } from '../fields/AddressFields';
import { useOpenForm } from '../fields/context';
import { DocumentField } from '../fields/DocumentField';
import { BirthDateField, LineField } from '../fields/textFields';

function Card({ name, title = name, children, ...row }) {
  const styles = useStyles();
  return (
    <Stack role="group" aria-label={title} gap={0} style={styles.card}>
      <ListRow padded={false} leading={<PersonAvatar name={name} />} title={title} {...row} />
      {Boolean(children) && <Stack style={styles.fields}>{children}</Stack>}
    </Stack>
  );
}

function StakeField({ path, structure }) {
  const { t, field } = useOpenForm();
  if (structure.hasMembers) return <Checkbox {...field(`${path}.is_member`)} label={t('people.isMember')} />;
  return (
    <LineField
      name={`${path}.owned_pct`}
      label={t('people.owned')}
      hint={t('people.ownedHint')}
      inputMode="decimal"
      suffix="%"
    />
  );
}

const hasStakes = structure => structure.hasMembers || structure.hasOwners;

function PersonFields({ path, person, structure, onRemove }) {
  const { t, field, application, isUploading } = useOpenForm();
  return (
    <>
      <LineField name={`${path}.legal_name`} autoFocus={!person.legal_name} />
      <BirthDateField name={`${path}.dob`} />
      {structure.hasOwners && <Checkbox {...field(`${path}.is_officer`)} label={t('people.isDirector')} />}
      {hasStakes(structure) && <StakeField path={path} structure={structure} />}
      {(person.is_officer || !structure.hasOwners) && (
        <LineField name={`${path}.email`} inputMode="email" autoCapitalize="none" />
      )}
      <AddressFields name={`${path}.address`} />
      {!isOnRecord(person, application.held) && (
        <DocumentField name={`${path}.document`} label={t('fields.document')} isPhoto />
      )}
      <Button title={t('people.remove')} size="medium" variant="danger" disabled={isUploading} onPress={onRemove} />
    </>
  );
}

export function PeopleStep() {
  const { t, kind, form, values, application, hideErrors } = useOpenForm();
  const confirm = useConfirm();
  const { people } = values;
  const { legal_name: holderName } = application.holder;
  const structure = structureOf(kind, values);
  const isIncomplete = person => !personSchema(person, people, structure, application).safeParse(person).success;

  // Each press of Continue opens the first person who still needs something.
  const [opened, setOpened] = useState({ index: people.findIndex(isIncomplete), submitCount: 0 });
  const openPerson = index => setOpened({ index, submitCount: form.submitCount });
  if (form.submitCount > opened.submitCount) openPerson(people.findIndex(isIncomplete));

  function add() {
    hideErrors();
    form.setFieldValue('people', [...people, draftPersonSchema.parse({})]);
    setOpened({ index: people.length, submitCount: 0 });
  }

  async function remove(person) {
    const question = {
      title: t('people.removeQuestion', { name: person.legal_name }),
      message: t('people.removeMessage'),
      confirmTitle: t('people.remove'),
      destructive: true,
    };
    if (person.legal_name && !(await confirm(question))) return;
    form.setFieldValue(
      'people',
      people.filter(other => other !== person),
    );
    openPerson(-1);
  }

  return (
    <Stack>
      <Card
        name={holderName}
        title={t('people.you', { name: holderName })}
        subtitle={describeRoles(values.applicant, structure, t)}
      >
        {hasStakes(structure) && <StakeField path="applicant" structure={structure} />}
      </Card>
      {people.map((person, index) => {
        const isOpen = index === opened.index;
        return (
          <Card
            key={index}
            name={person.legal_name.trim() || t('people.unnamed')}
            subtitle={describeRoles(person, structure, t)}
            badge={!isOpen && isIncomplete(person) && <Badge title={t('people.incomplete')} tone="gold" />}
            trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" />}
            aria-expanded={isOpen}
            onPress={() => openPerson(isOpen ? -1 : index)}
          >
            {isOpen && (
              <PersonFields
                path={`people.${index}`}
                person={person}
                structure={structure}
                onRemove={() => remove(person)}
              />
            )}
          </Card>
        );
      })}
      {people.length + 1 < structure.mostPeople ? (
        <Button
          title={t('people.add', { context: structure.hasOwners ? 'owner' : structure.officer })}
          icon="plus"
          size="medium"
          variant="secondary"
          onPress={add}
        />
      ) : (
        <Text variant="small" tone="muted">
          {t('people.full')}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { paddingHorizontal: space.md, borderRadius: radius.card, borderWidth: 1, borderColor: colors.divider },
  fields: { paddingBottom: space.md },
}));
