import { MAX_TABLE_MB } from '@brolga/core/imports/options';
import { PARCEL_METHODS } from '@brolga/core/parcels/holding';
import { MOST_FILES } from '@brolga/core/tradeHistory/options';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  ListSkeleton,
  QueryView,
  Section,
  SelectField,
  Sheet,
  Stack,
  Text,
  TextLink,
} from '../../shared';
import { space } from '../../theme';
import { useMask } from '../accounts';
import { DropZone } from './DropZone';
import { FilePanel } from './FilePanel';
import { FoundHolding, Oversold, SkippedRows } from './Findings';
import { offersFrom } from './offersFrom';
import { usePreview } from './queries';
import { useChosenFiles } from './useChosenFiles';

const isTooMuch = files =>
  files.length > MOST_FILES || files.reduce((bytes, { file }) => bytes + file.size, 0) > MAX_TABLE_MB * 1024 ** 2;
const toggled = (list, item) => (list.includes(item) ? list.filter(other => other !== item) : [...list, item]);

/**
 * Takes another firm's trade files, shows what they leave held at `asOf`, and puts that into `holdings`.
 * If those are `isFixed`, it only finds their parcels.
 */
export function TradeFiles({ accountId, holdings, isFixed, asOf, onChange }) {
  const { t } = useTranslation('tradeFiles');
  const mask = useMask();
  const { files, add, remove, setOptions } = useChosenFiles();
  const [isOpen, setIsOpen] = useState(false);
  const [method, setMethod] = useState('fifo');
  const [leftOut, setLeftOut] = useState([]);
  const [lastAdded, setLastAdded] = useState([]);
  const canRead = files.length > 0 && !isTooMuch(files);
  const query = usePreview(accountId, files, { method, as_of: asOf }, { enabled: canRead });

  // What these files added before gives way to what they say now. Units that the holder typed stand.
  const stated = holdings.filter(
    ({ symbol, qty }) => !lastAdded.some(each => each.symbol === symbol && each.qty === qty),
  );
  const isIn = list => holding => list.some(({ symbol }) => symbol === holding.symbol);
  const offers = isOpen && query.data ? offersFrom(query.data, { stated, isFixed, t, mask }) : [];
  const chosen = offers.filter(offer => !offer.isBarred && !leftOut.includes(offer.symbol));

  function take(added) {
    add(added);
    setIsOpen(true);
  }
  function accept() {
    onChange([...stated.filter(holding => !isIn(chosen)(holding)), ...chosen]);
    setLastAdded(chosen.filter(offer => !isIn(stated)(offer)));
    setIsOpen(false);
  }

  const footer = query.data && (
    <Button
      title={isFixed ? t('use.costs') : t('use.add', { count: chosen.length })}
      disabled={chosen.length === 0}
      onPress={accept}
    />
  );
  const findings = preview =>
    preview.files.some(file => !file.problem) && (
      <Stack>
        <SkippedRows preview={preview} />
        <Section title={t('found.title')} gap={space.xs}>
          {offers.length === 0 && (
            <Text tone="muted">{isFixed ? t('found.noneOf', { symbol: holdings[0].symbol }) : t('found.none')}</Text>
          )}
          {offers.map(offer => (
            <FoundHolding
              key={offer.symbol}
              offer={offer}
              isChosen={chosen.includes(offer)}
              onToggle={!isFixed && !offer.isBarred && (() => setLeftOut(toggled(leftOut, offer.symbol)))}
            />
          ))}
          {!isFixed && <Oversold preview={preview} />}
          {offers.length > 0 && (
            <Text variant="small" tone="muted">
              {t('found.next')}
            </Text>
          )}
        </Section>
        <SelectField
          label={t('method.label')}
          value={method}
          options={PARCEL_METHODS.map(value => ({ value, label: t(`method.${value}`) }))}
          onChange={setMethod}
        />
      </Stack>
    );

  return (
    <>
      <DropZone onFiles={take}>
        {files.length > 0 && (
          <TextLink title={t('drop.review', { count: files.length })} onPress={() => setIsOpen(true)} />
        )}
      </DropZone>
      <Sheet visible={isOpen} tall title={t('title')} width={560} footer={footer} onClose={() => setIsOpen(false)}>
        <Stack gap={0}>
          {files.map(({ id, file, options }, index) => (
            <FilePanel
              key={id}
              name={file.name}
              read={query.data?.files[index]}
              isReading={query.isFetching}
              options={options}
              onOptions={changed => setOptions(id, changed)}
              onRemove={() => remove(id)}
            />
          ))}
        </Stack>
        <DropZone isCompact onFiles={add} />
        {isTooMuch(files) && (
          <Banner tone="error" message={t('drop.tooMany', { files: MOST_FILES, megabytes: MAX_TABLE_MB })} />
        )}
        {canRead && (
          <QueryView query={query} skeleton={<ListSkeleton />}>
            {findings}
          </QueryView>
        )}
      </Sheet>
    </>
  );
}
