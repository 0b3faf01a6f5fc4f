import { useTranslation } from 'react-i18next';
import { Bleed, Section, Table } from '../../kit';
import { titled } from '../../parts';

/** A short table under its title, or nothing where it has no rows. */
export function Listing({ title, columns, ...table }) {
  const { t } = useTranslation('customers');
  if (table.rows.length === 0) return null;
  return (
    <Section title={title}>
      <Bleed>
        <Table label={title} columns={titled(t, columns)} {...table} />
      </Bleed>
    </Section>
  );
}
