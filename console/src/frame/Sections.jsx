import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Bleed, Button, Divider, ListRow, Logo, Rail, RailItem, Row, Sheet, Stack } from '../kit';
import { useOpen } from '../parts/Page';
import { useQueues } from '../parts/queues';

function SectionLink({ as: Link, feature, current, onOpened }) {
  const { t } = useTranslation();
  const open = useOpen();
  const count = useQueues([feature]).reduce((total, queue) => total + (queue.count ?? 0), 0);
  function go() {
    open(feature.pages[0].path);
    onOpened?.();
  }
  return (
    <Link icon={feature.icon} title={t(feature.title)} count={count} selected={feature === current} onPress={go} />
  );
}

export function SectionRail({ sections, profile, current }) {
  const { t } = useTranslation();
  const linkTo = feature => <SectionLink key={feature.title} as={RailItem} feature={feature} current={current} />;
  return (
    <Rail label={t('sections')} footer={linkTo(profile)}>
      {sections.map(linkTo)}
    </Rail>
  );
}

const MenuRow = ({ count, ...row }) => (
  <ListRow {...row} trailing={count > 0 && <Badge title={count > 99 ? '99+' : count} tone="solid" />} />
);

/** Takes the rail's place in a narrow window. */
export function SectionMenu({ sections, profile, current }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  return (
    <Stack role="navigation" aria-label={t('sections')} gap={0}>
      <Row padded justify="space-between">
        <Logo size={18} />
        <Button title={t('sections')} icon="menu" size="small" variant="outline" onPress={() => setIsOpen(true)} />
      </Row>
      <Divider />
      <Sheet visible={isOpen} title={t('sections')} onClose={close}>
        <Bleed>
          {[...sections, profile].map(feature => (
            <SectionLink key={feature.title} as={MenuRow} feature={feature} current={current} onOpened={close} />
          ))}
        </Bleed>
      </Sheet>
    </Stack>
  );
}
