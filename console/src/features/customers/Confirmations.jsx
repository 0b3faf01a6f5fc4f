import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Dialog, momentColumn, Section, ValueRow } from '../../kit';
import { Listing } from './Listing';

const COLUMNS = [{ key: 'number', width: 170, strong: true }, { key: 'summary', flex: 4 }, momentColumn('issued_at')];

/** An order's confirmations. Each opens as the customer received it. */
export function Confirmations({ confirmations }) {
  const { t } = useTranslation('customers');
  const [shown, setShown] = useState(null);
  return (
    <>
      <Listing
        title={t('orderPage.confirmations')}
        columns={COLUMNS}
        rows={confirmations}
        keyOf={({ number }) => number}
        onRowPress={setShown}
      />
      {shown && (
        <Dialog visible title={shown.title} onClose={() => setShown(null)}>
          {shown.notices.map(notice => (
            <Banner key={notice} message={notice} />
          ))}
          {shown.sections.map(({ title, rows }) => (
            <Section key={title} title={title}>
              {rows.map((row, place) => (
                <ValueRow key={place} {...row} />
              ))}
            </Section>
          ))}
        </Dialog>
      )}
    </>
  );
}
