import { useNavigation } from '@react-navigation/native';
import { parseInviteLink } from '@/entities/group';
import { useBackgroundTripSync } from '@/entities/trip';
import { GroupDetailPage } from '@/pages/groups/group-detail';
import { GroupInvitePage } from '@/pages/groups/group-invite';
import { JoinGroupPage } from '@/pages/groups/join-group';
import { TripDetailPage } from '@/pages/groups/trip-detail';
import { EditTripPage, NewTripPage } from '@/pages/groups/trip-form';
import { ResultMapPage, ResultsPage } from '@/pages/groups/trip-results';
import { useIncomingUrl } from '@/shared/linking';
import { Stack } from '../stack';

export const groupsScreens = (
  <>
    <Stack.Screen name="GroupDetail" component={GroupDetailPage} />
    <Stack.Screen name="GroupInvite" component={GroupInvitePage} />
    <Stack.Screen name="JoinGroup" component={JoinGroupPage} />
    <Stack.Screen name="NewTrip" component={NewTripPage} />
    <Stack.Screen name="EditTrip" component={EditTripPage} />
    <Stack.Screen name="TripDetail" component={TripDetailPage} />
    <Stack.Screen name="TripResults" component={ResultsPage} />
    <Stack.Screen name="TripResultMap" component={ResultMapPage} />
  </>
);

export function GroupsEffects(): null {
  const navigation = useNavigation();
  useBackgroundTripSync();
  useIncomingUrl(parseInviteLink, (invite) => navigation.navigate('JoinGroup', invite));
  return null;
}
